export { default } from '../../components/account/SignUpForm';
