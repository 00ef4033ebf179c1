import { mergeFees, scoreFees } from '@fee-guide/rules';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import AppText from '../kit/AppText';
import Panel from '../kit/Panel';
import ScorePanel from '../restaurant/ScorePanel';
import { readFees } from './ownerForm';

/** The score that publishing the form would give, by the same rules as the server's. */
export default function ScorePreview({ control, restaurant }) {
  const { t } = useTranslation('owner');
  const { currency, evidence } = restaurant;
  const [typedFees, otherFees] = useWatch({ control, name: ['fees', 'otherFees'] });
  const draft = readFees({ fees: typedFees, otherFees }, currency).fees;
  const band = { title: t('preview.title'), icon: 'eye' };

  if (!draft) {
    return (
      <Panel {...band}>
        <AppText tone="muted">{t('preview.unknown')}</AppText>
      </Panel>
    );
  }

  const fees = mergeFees(draft, evidence.dinerFees);
  return (
    <ScorePanel restaurant={{ ...scoreFees(fees), fees, currency, unverified: [] }} {...band} />
  );
}
