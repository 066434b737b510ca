export { DuplicateOfferScreen as default } from '../../../features/offers/duplicate-offer-screen.tsx';
