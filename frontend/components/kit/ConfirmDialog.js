import { useTranslation } from 'react-i18next';
import AppText from './AppText';
import Notice from './Notice';
import PillButton from './PillButton';
import Sheet from './Sheet';

/** One question with two answers. `error` is the text of a failed confirmation. */
export default function ConfirmDialog({
  visible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  destructive,
  busy,
  error,
  onConfirm,
  onCancel,
  children,
}) {
  const { t } = useTranslation();
  return (
    <Sheet
      visible={visible}
      title={title}
      onClose={onCancel}
      footer={
        <>
          <PillButton
            label={confirmLabel}
            variant={destructive ? 'danger' : 'primary'}
            busy={busy}
            onPress={onConfirm}
          />
          <PillButton label={cancelLabel ?? t('cancel')} variant="quiet" onPress={onCancel} />
        </>
      }
    >
      {message && <AppText>{message}</AppText>}
      {children}
      {error && <Notice tone="error" text={error} />}
    </Sheet>
  );
}
