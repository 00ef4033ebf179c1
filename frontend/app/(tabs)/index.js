export { default } from '../../components/search/NearbySearch';
