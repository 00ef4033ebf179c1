export { default } from '../../components/account/PasswordResetForm';
