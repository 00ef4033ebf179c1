import { useTranslation } from 'react-i18next';
import AppText from '../kit/AppText';
import Divider from '../kit/Divider';
import Panel from '../kit/Panel';
import { factsOf, isKnown } from './feeFacts';
import FeeRow from './FeeRow';

export default function WorthKnowing({ restaurant }) {
  const { t } = useTranslation('restaurant');
  const gratuity = factsOf(restaurant, 'large_party_gratuity');
  const corkage = factsOf(restaurant, 'corkage');
  const hasNews = isKnown(gratuity) || isKnown(corkage);

  // The key unfolds the panel when its first fee arrives.
  return (
    <Panel
      key={hasNews}
      foldable
      startOpen={hasNews}
      title={t('worthKnowing.title')}
      icon="light-bulb"
    >
      <FeeRow facts={gratuity} />
      <Divider />
      <FeeRow facts={corkage} />
      <AppText variant="small" tone="muted">
        {t('worthKnowing.notScored')}
      </AppText>
    </Panel>
  );
}
