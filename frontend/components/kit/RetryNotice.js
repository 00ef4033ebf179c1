import { useTranslation } from 'react-i18next';
import Notice from './Notice';
import PillButton from './PillButton';

/** A failure beside content that is still worth showing. Other props go to the `Notice`. */
export default function RetryNotice({ busy, onRetry, ...props }) {
  const { t } = useTranslation();
  return (
    <Notice {...props}>
      <PillButton compact label={t('retry')} busy={busy} onPress={() => onRetry()} />
    </Notice>
  );
}
