import { router } from 'expo-router';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { learnOfMyReport } from '../../api/myReports';
import { isStored, reportOf } from '../../queue/entry';
import { showToast } from '../../utils/feedback';
import Notice from '../kit/Notice';
import PillButton from '../kit/PillButton';
import { formValuesOf, readDate, withAnswers } from './formValues';
import { refusalText } from './refusalWords';
import { reportHref } from './reportHref';
import { rivalOf } from './submission';

/**
 * What stands in the report's way: a refusal, or before any, a known report of the same day.
 * Where another report has the day, it offers to edit that one.
 */
export default function ObstacleNotice({ refusal, queue, draft, reportId, start }) {
  const { t } = useTranslation('report');
  const { getValues } = useFormContext();
  const visitDate = readDate(useWatch({ name: 'visitDate' }));
  const { restaurant, earlierReports } = start;

  const rival = refusal
    ? refusal.code === 'already_reported' && refusal.report
    : rivalOf({ id: reportId, restaurant, visitDate }, earlierReports);
  if (!refusal && !rival) return null;

  const entry = queue.entryOf(reportId);
  const isEdit = entry ? isStored(entry) : Boolean(reportId);

  /** A new report gives way to the earlier one, which takes over the answers typed here. */
  async function giveWayTo(earlier) {
    const before = formValuesOf(earlier);
    const after = withAnswers(before, getValues());
    if (JSON.stringify(after) !== JSON.stringify(before)) await draft.handTo(earlier.id, after);
    if (entry) await queue.remove(reportOf(entry));
    await draft.drop();
  }

  async function editRival() {
    const waiting = queue.entryOf(rival.id);
    const earlier = waiting
      ? reportOf(waiting)
      : await learnOfMyReport(queue.userId, rival, restaurant);
    try {
      if (!isEdit) await giveWayTo(earlier);
    } catch {
      return showToast(t('activity:notStored'));
    }
    router.replace(reportHref({ id: rival.id, restaurant }));
  }

  return (
    <Notice
      tone={refusal ? 'error' : 'info'}
      text={refusal ? refusalText(refusal, isEdit) : t('dayTaken')}
    >
      {rival && (
        <PillButton compact variant="secondary" label={t('refusal.editThat')} onPress={editRival} />
      )}
    </Notice>
  );
}
