import CorrectListing from '../../../components/moderation/CorrectListing';
import RequireModerator from '../../../components/moderation/RequireModerator';

export default function CorrectListingRoute() {
  return (
    <RequireModerator>
      <CorrectListing />
    </RequireModerator>
  );
}
