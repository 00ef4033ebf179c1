import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { fetchCredits } from '../../api/accounts';
import AppText from '../kit/AppText';
import Page from '../kit/Page';
import Panel from '../kit/Panel';
import QueryState from '../kit/QueryState';

export default function DataCredits() {
  const { t } = useTranslation('account');
  const query = useQuery({ queryKey: ['credits'], queryFn: fetchCredits });

  return (
    <Page title={t('credits.title')} backTo="/account" updatedAt={query.dataUpdatedAt}>
      <AppText tone="muted">{t('credits.intro')}</AppText>
      <QueryState query={query}>
        {(credits) =>
          credits.map(({ source, text }) => (
            <Panel key={`${source} ${text}`} icon="database" title={source}>
              <AppText selectable>{text}</AppText>
            </Panel>
          ))
        }
      </QueryState>
    </Page>
  );
}
