export { default } from '../../components/account/AccountHome';
