import { removeMyReport, storeMyReport } from '../api/myReports';
import { reloadRestaurant, storeRestaurant } from '../api/restaurants';
import { effectsText } from '../components/report/effectsText';
import i18n from '../locales';
import { showToast } from '../utils/feedback';

const t = i18n.getFixedT(null, 'report');

function updateScreens({ answer, sent }) {
  if (answer.kind === 'stored') {
    storeRestaurant(answer.reply.restaurant);
    storeMyReport(sent.userId, answer.reply);
  } else if (answer.kind === 'deleted') {
    removeMyReport(sent.userId, sent.id);
    reloadRestaurant(sent.restaurant.id);
  } else if (answer.refusal?.code === 'not_found') {
    removeMyReport(sent.userId, sent.id);
  }
}

function tellDiner({ answer, sent, remaining }) {
  const { name } = sent.restaurant;
  if (remaining?.refusal) {
    showToast(t('toast.refused'), t('toast.refusedHint', { name }));
  } else if (!remaining && answer.reply?.report.status === 'active') {
    showToast(t('toast.sentLater', { name }), effectsText(answer.reply.effects));
  }
}

/** Brings what the queue hears from the server to the screens. An open form speaks for itself. */
export function showQueueAnswer(news) {
  updateScreens(news);
  if (!news.awaited) tellDiner(news);
}

/** The sign-in has ended. Without a word, the waiting reports would vanish as if they were sent. */
export function tellOfHeldReports(queue) {
  const hasWaiting = queue.getSnapshot().entries.some(({ state }) => state === 'waiting');
  if (hasWaiting && !queue.isAwaited()) showToast(t('toast.held'), t('toast.heldHint'));
}
