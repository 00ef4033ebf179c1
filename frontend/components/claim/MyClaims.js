import { router, useFocusEffect } from 'expo-router';
import { Fragment, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useMyClaims } from '../../api/claims';
import Divider from '../kit/Divider';
import MenuRow from '../kit/MenuRow';
import Panel from '../kit/Panel';
import RetryNotice from '../kit/RetryNotice';

function ClaimRow({ claim }) {
  const { t } = useTranslation('claim');
  const { restaurant, status } = claim;
  const screen = status === 'approved' ? 'owner' : 'claim';
  return (
    <MenuRow
      label={restaurant.name}
      hint={t(`mine.${status}`)}
      onPress={() => router.push(`/restaurant/${restaurant.id}/${screen}`)}
    />
  );
}

/** The signed-in user's claims. Most users have none, and see nothing. */
export default function MyClaims() {
  const { t } = useTranslation('claim');
  const { data: claims = [], isLoadingError, refetch } = useMyClaims();

  // A tab stays mounted, so coming back to it has to ask for a moderator's decision.
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));

  if (isLoadingError) return <RetryNotice text={t('mine.loadFailed')} onRetry={refetch} />;
  if (claims.length === 0) return null;

  return (
    <Panel flush title={t('mine.title')} icon="organization">
      {claims.map((claim, index) => (
        <Fragment key={claim.id}>
          {index > 0 && <Divider />}
          <ClaimRow claim={claim} />
        </Fragment>
      ))}
    </Panel>
  );
}
