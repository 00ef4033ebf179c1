export { default } from '../components/navigation/PageNotFound';
