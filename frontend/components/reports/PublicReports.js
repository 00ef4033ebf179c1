import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useMyReports } from '../../api/myReports';
import { usePublicReports } from '../../api/publicReports';
import { useRestaurant } from '../../api/restaurants';
import { useAccount } from '../../providers/AccountProvider';
import AppText from '../kit/AppText';
import Page from '../kit/Page';
import PagedList from '../kit/PagedList';
import StateMessage from '../kit/StateMessage';
import RestaurantState from '../restaurant/RestaurantState';
import PublicReport from './PublicReport';

export default function PublicReports() {
  const { t } = useTranslation('restaurant');
  const { id } = useLocalSearchParams();
  const restaurant = useRestaurant(id);
  const reports = usePublicReports(id);
  // The list names no authors, so the diner's own reports are those that this device knows of.
  const mine = useMyReports(useAccount().user?.id, { enabled: false }).data ?? [];

  const empty = (
    <StateMessage
      icon="note"
      title={t('reports.emptyTitle')}
      hint={t('reports.emptyHint')}
      action={{
        label: t('actions.report'),
        onPress: () => router.replace(`/restaurant/${id}/report`),
      }}
    />
  );

  return (
    <Page title={t('reports.title')} backTo={`/restaurant/${id}`} updatedAt={reports.dataUpdatedAt}>
      <RestaurantState query={restaurant}>
        {({ name, currency }) => (
          <>
            <AppText variant="small" tone="muted">
              {t('reports.intro', { name })}
            </AppText>
            <PagedList query={reports} empty={empty}>
              {(report) => (
                <PublicReport
                  report={report}
                  currency={currency}
                  isOwn={mine.some((own) => own.id === report.id)}
                />
              )}
            </PagedList>
          </>
        )}
      </RestaurantState>
    </Page>
  );
}
