import ModerationQueue from '../../components/moderation/ModerationQueue';
import RequireModerator from '../../components/moderation/RequireModerator';

export default function ModerationRoute() {
  return (
    <RequireModerator>
      <ModerationQueue />
    </RequireModerator>
  );
}
