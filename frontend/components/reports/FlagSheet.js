import { FLAG_REASONS } from '@fee-guide/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFlagReport } from '../../api/publicReports';
import { errorText } from '../../utils/errorText';
import { showToast } from '../../utils/feedback';
import AppText from '../kit/AppText';
import ChipGroup from '../kit/ChipGroup';
import ChoiceChip from '../kit/ChoiceChip';
import Notice from '../kit/Notice';
import PillButton from '../kit/PillButton';
import Sheet from '../kit/Sheet';

export default function FlagSheet({ report, onFlagged, onClose }) {
  const { t } = useTranslation('restaurant', { keyPrefix: 'flag' });
  const [reason, setReason] = useState(null);
  const flag = useFlagReport(report.id);

  function onSuccess() {
    showToast(t('sent'));
    onFlagged();
  }

  return (
    <Sheet
      visible
      title={t('title')}
      onClose={onClose}
      footer={
        <PillButton
          label={t('send')}
          disabled={reason === null}
          busy={flag.isPending}
          onPress={() => flag.mutate(reason, { onSuccess })}
        />
      }
    >
      <AppText>{t('hint')}</AppText>
      <ChipGroup label={t('reasonLabel')}>
        {FLAG_REASONS.map((choice) => (
          <ChoiceChip
            key={choice}
            label={t(`reason.${choice}`)}
            selected={choice === reason}
            onPress={() => setReason(choice)}
          />
        ))}
      </ChipGroup>
      {flag.isError && <Notice tone="error" text={errorText(flag.error)} />}
    </Sheet>
  );
}
