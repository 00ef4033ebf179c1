import ClaimListing from '../../../components/claim/ClaimListing';
import RequireAccount from '../../../components/navigation/RequireAccount';

export default function ClaimRoute() {
  return (
    <RequireAccount>
      <ClaimListing />
    </RequireAccount>
  );
}
