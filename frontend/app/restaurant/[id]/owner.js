import OwnerDashboard from '../../../components/owner/OwnerDashboard';
import RequireAccount from '../../../components/navigation/RequireAccount';

export default function OwnerRoute() {
  return (
    <RequireAccount>
      <OwnerDashboard />
    </RequireAccount>
  );
}
