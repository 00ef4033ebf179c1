import AddRestaurant from '../components/addRestaurant/AddRestaurant';
import RequireAccount from '../components/navigation/RequireAccount';

export default function AddRestaurantRoute() {
  return (
    <RequireAccount>
      <AddRestaurant />
    </RequireAccount>
  );
}
