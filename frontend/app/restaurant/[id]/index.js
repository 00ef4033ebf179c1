export { default } from '../../../components/restaurant/RestaurantDetail';
