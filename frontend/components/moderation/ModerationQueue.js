import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useModerationQueue } from '../../api/moderation';
import ChipGroup from '../kit/ChipGroup';
import ChoiceChip from '../kit/ChoiceChip';
import Page from '../kit/Page';
import PagedList from '../kit/PagedList';
import StateMessage from '../kit/StateMessage';
import ClaimEntry from './ClaimEntry';
import ReportEntry from './ReportEntry';
import UnlistedEntry from './UnlistedEntry';

const QUEUES = {
  claims: { subject: 'claims', status: 'pending', Entry: ClaimEntry },
  reports: { subject: 'reports', Entry: ReportEntry },
  contradicted: { subject: 'claims', status: 'contradicted', Entry: ClaimEntry },
  owners: { subject: 'claims', status: 'approved', Entry: ClaimEntry },
  unlisted: { subject: 'restaurants', Entry: UnlistedEntry },
};

export default function ModerationQueue() {
  const { t } = useTranslation('moderation');
  const [shown, setShown] = useState('claims');
  const { Entry, ...queue } = QUEUES[shown];
  const query = useModerationQueue(queue);

  const empty = (
    <StateMessage
      icon="inbox"
      title={t(`queue.${shown}.emptyTitle`)}
      hint={t(`queue.${shown}.emptyHint`)}
    />
  );

  return (
    <Page title={t('title')} backTo="/account" updatedAt={query.dataUpdatedAt}>
      <ChipGroup label={t('queues')}>
        {Object.keys(QUEUES).map((name) => (
          <ChoiceChip
            key={name}
            label={t(`queue.${name}.name`)}
            selected={name === shown}
            onPress={() => setShown(name)}
          />
        ))}
      </ChipGroup>
      <PagedList query={query} empty={empty}>
        {(item) => <Entry item={item} />}
      </PagedList>
    </Page>
  );
}
