import { useTranslation } from 'react-i18next';
import { errorText } from '../../utils/errorText';
import Notice from '../kit/Notice';
import PillButton from '../kit/PillButton';

/** A failure beside rows that are still worth showing. */
export default function FetchFailure({ error, onRetry }) {
  const { t } = useTranslation();
  return (
    <Notice tone="error" text={errorText(error)} className="mx-4 mb-2.5">
      <PillButton compact variant="secondary" label={t('retry')} onPress={() => onRetry()} />
    </Notice>
  );
}
