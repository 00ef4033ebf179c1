import { useTranslation } from 'react-i18next';
import { changeListing } from '../../api/moderation';
import DecisionButton from './DecisionButton';
import QueueEntry from './QueueEntry';

export default function UnlistedEntry({ item: restaurant }) {
  const { t } = useTranslation('moderation');
  return (
    <QueueEntry
      restaurant={restaurant}
      hint={restaurant.address}
      actions={
        <DecisionButton
          label={t('listing.putBack')}
          doneText={t('listing.putBackDone')}
          decide={() => changeListing(restaurant.id, { listed: true })}
        />
      }
    />
  );
}
