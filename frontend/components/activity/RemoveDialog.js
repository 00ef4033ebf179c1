import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { reloadMyReports } from '../../api/myReports';
import { showToast } from '../../utils/feedback';
import { formatDay } from '../../utils/format';
import ConfirmDialog from '../kit/ConfirmDialog';
import { draftsOf } from '../report/drafts';
import { removalOf } from './activityRows';

export default function RemoveDialog({ row, queue, onClose }) {
  const { t } = useTranslation('activity');
  const [failed, setFailed] = useState(false);
  const { report } = row;
  const removal = removalOf(row);
  const about = { name: report.restaurant.name, day: formatDay(report.visitDate) };

  async function remove() {
    try {
      await draftsOf(queue.userId).drop(report.id);
      await (removal === 'abandon' ? queue.abandon(report.id) : queue.remove(report));
    } catch {
      return setFailed(true);
    }
    onClose();
    showToast(t(`removal.${removal}.done`));
    if (removal === 'abandon') reloadMyReports(queue.userId);
    queue.drain();
  }

  return (
    <ConfirmDialog
      visible
      destructive
      title={t(`removal.${removal}.title`)}
      message={t(`removal.${removal}.message`, about)}
      confirmLabel={t(`removal.${removal}.confirm`)}
      error={failed ? t('notStored') : undefined}
      onConfirm={remove}
      onCancel={onClose}
    />
  );
}
