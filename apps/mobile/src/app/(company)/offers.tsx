export { OwnOffersScreen as default } from '../../features/offers/own-offers-screen.tsx';
