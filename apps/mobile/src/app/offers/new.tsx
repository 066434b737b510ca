export { NewOfferScreen as default } from '../../features/offers/new-offer-screen.tsx';
