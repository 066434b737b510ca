export { OfferLinkRedirect as default } from '../../navigation/offer-link-redirect.tsx';
