import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ConfirmDialog from '../kit/ConfirmDialog';
import { undoBrowserBack, useUnloadWarning } from './browserExits';

/** While `active`, asks before the screen is left and its typed text is lost. */
export default function LeaveGuard({ active }) {
  const { t } = useTranslation('common', { keyPrefix: 'leave' });
  const navigation = useNavigation();
  const [heldAction, setHeldAction] = useState(null);

  useUnloadWarning(active);
  usePreventRemove(active, ({ data: { action } }) => {
    setHeldAction((held) => held ?? action);
    undoBrowserBack(action);
  });

  return (
    <ConfirmDialog
      destructive
      visible={heldAction !== null}
      title={t('title')}
      message={t('message')}
      confirmLabel={t('discard')}
      cancelLabel={t('stay')}
      onConfirm={() => {
        setHeldAction(null);
        navigation.dispatch(heldAction);
      }}
      onCancel={() => setHeldAction(null)}
    />
  );
}
