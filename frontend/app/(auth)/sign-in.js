export { default } from '../../components/account/SignInForm';
