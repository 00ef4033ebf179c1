import { router } from 'expo-router';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { learnOfMyReport } from '../../api/myReports';
import { showToast } from '../../utils/feedback';
import Notice from '../kit/Notice';
import PillButton from '../kit/PillButton';
import { formValuesOf, withAnswers } from './formValues';
import { refusalText } from './refusalWords';
import { reportHref } from './reportHref';
import { entryOf, reportOf } from './submission';

/** Why the report was not accepted. Where another has its day, it offers to edit that one. */
export default function RefusalNotice({ refusal, queue, draft, reportId, restaurant }) {
  const { t } = useTranslation('report');
  const { getValues } = useFormContext();
  const entry = entryOf(queue, reportId);
  const isStored = entry ? entry.revision !== null : Boolean(reportId);
  const rival = refusal.code === 'already_reported' && refusal.report;

  /** A new report gives way to the earlier one, which takes over the answers typed here. */
  async function giveWayTo(earlier) {
    await draft.handTo(earlier.id, withAnswers(formValuesOf(earlier), getValues()));
    if (entry) await queue.remove(reportOf(entry));
    await draft.drop();
  }

  async function editRival() {
    const waiting = entryOf(queue, rival.id);
    const earlier = waiting
      ? reportOf(waiting)
      : await learnOfMyReport(queue.userId, rival, restaurant);
    try {
      if (!isStored) await giveWayTo(earlier);
    } catch {
      return showToast(t('activity:notStored'));
    }
    router.replace(reportHref({ id: rival.id, restaurant }));
  }

  return (
    <Notice tone="error" text={refusalText(refusal, isStored)}>
      {rival && (
        <PillButton compact variant="secondary" label={t('refusal.editThat')} onPress={editRival} />
      )}
    </Notice>
  );
}
