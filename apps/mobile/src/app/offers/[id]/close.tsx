export { CloseOfferScreen as default } from '../../../features/offers/close-offer-screen.tsx';
