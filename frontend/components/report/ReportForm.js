import { router, useNavigation } from 'expo-router';
import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { hapticSuccess, showToast } from '../../utils/feedback';
import { goBack } from '../../utils/navigation';
import AppText from '../kit/AppText';
import Notice from '../kit/Notice';
import Page from '../kit/Page';
import PillButton from '../kit/PillButton';
import TextLink from '../kit/TextLink';
import BillPanel from './BillPanel';
import { effectsText } from './effectsText';
import MorePanel from './MorePanel';
import ObstacleNotice from './ObstacleNotice';
import { reportHref, restaurantHref } from './reportHref';
import SlipQuestion from './SlipQuestion';
import { useAnchors } from './useAnchors';
import { useReportForm } from './useReportForm';
import VisitDate from './VisitDate';

export default function ReportForm({ queue, start, signedOut, updatedAt, onStartOver }) {
  const { t } = useTranslation('report');
  const navigation = useNavigation();
  const { scrollRef, contentRef, anchor, scrollToFirst } = useAnchors();
  const [held, setHeld] = useState(false);
  const { restaurant, report } = start;
  const home = report ? '/activity' : restaurantHref(restaurant);

  function finish({ state, reply }) {
    if (state === 'held') return setHeld(true);

    hapticSuccess();
    const detail = state === 'waiting' ? t('toast.waiting') : effectsText(reply?.effects ?? []);
    showToast(t('toast.thanks'), detail);

    // The diner may have closed the form while it waited for the server.
    if (!navigation.isFocused()) return;
    if (report) goBack(home);
    else router.dismissTo(home);
  }

  const { form, draft, submit, sending, question, refusal, reportId } = useReportForm({
    queue,
    start,
    onRefused: scrollToFirst,
    onQueued: finish,
  });

  function signIn() {
    const next = held ? home : reportHref({ id: report?.id, restaurant });
    router.replace({ pathname: '/sign-in', params: { next } });
  }

  const mainAction =
    signedOut || held
      ? { label: t('signedOut.action'), onPress: signIn }
      : { label: t(report ? 'save' : 'submit'), onPress: submit };

  return (
    <Page
      title={t(report ? 'editTitle' : 'title')}
      leave="close"
      backTo={home}
      updatedAt={updatedAt}
      scrollRef={scrollRef}
      footer={
        <>
          {signedOut && <Notice tone="error" text={t(`signedOut.${held ? 'held' : 'draft'}`)} />}
          <PillButton {...mainAction} busy={sending} />
        </>
      }
    >
      <FormProvider {...form}>
        <View ref={contentRef} className={`gap-3 ${sending || held ? 'pointer-events-none' : ''}`}>
          <ObstacleNotice {...{ refusal, queue, draft, reportId, start }} />
          {start.fromDraft && (
            <View className="-my-2 flex-row flex-wrap items-center gap-x-2">
              <AppText variant="small" tone="muted" className="max-w-full">
                {t(report ? 'draft.restoredEdit' : 'draft.restored')}
              </AppText>
              <TextLink
                label={t(report ? 'draft.clearEdit' : 'draft.clear')}
                onPress={() => draft.drop().then(onStartOver)}
              />
            </View>
          )}
          <VisitDate ref={anchor('visitDate')} restaurantName={restaurant.name} />
          <BillPanel currency={restaurant.currency} anchor={anchor} />
          <AppText variant="small" tone="muted" className="text-center">
            {t('leaveOff')}
          </AppText>
          <MorePanel currency={restaurant.currency} anchor={anchor} />
          <AppText variant="small" tone="muted" className="text-center">
            {t('public')}
          </AppText>
        </View>
      </FormProvider>
      {question && <SlipQuestion {...question} />}
    </Page>
  );
}
