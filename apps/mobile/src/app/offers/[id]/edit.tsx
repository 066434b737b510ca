export { EditOfferScreen as default } from '../../../features/offers/edit-offer-screen.tsx';
