export { default } from '../../../components/estimate/EstimatePage';
