import OnceShown from '../../components/navigation/OnceShown';
import NearbySearch from '../../components/search/NearbySearch';

// Search lies under every screen that a link opens, and must not ask for the position from there.
export default function SearchRoute() {
  return (
    <OnceShown>
      <NearbySearch />
    </OnceShown>
  );
}
