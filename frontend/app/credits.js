export { default } from '../components/account/DataCredits';
