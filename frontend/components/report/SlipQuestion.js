import { useTranslation } from 'react-i18next';
import { formatPercent } from '../../utils/format';
import { feeName } from '../fees/feeWords';
import AppText from '../kit/AppText';
import ConfirmDialog from '../kit/ConfirmDialog';
import { FEE_ROWS } from './feeRows';

export default function SlipQuestion({ slips, onConfirm, onCancel }) {
  const { t } = useTranslation('report');
  return (
    <ConfirmDialog
      visible
      title={t('slip.title')}
      confirmLabel={t('slip.confirm')}
      cancelLabel={t('slip.cancel')}
      onConfirm={onConfirm}
      onCancel={onCancel}
    >
      {slips.map(({ field, value }) => (
        <AppText key={field} variant="heading">
          {t('slip.amount', { fee: feeName(FEE_ROWS[field].type), amount: formatPercent(value) })}
        </AppText>
      ))}
      <AppText tone="muted">{t('slip.message')}</AppText>
    </ConfirmDialog>
  );
}
