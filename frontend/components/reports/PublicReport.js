import { router, usePathname } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAccount } from '../../providers/AccountProvider';
import { formatDay } from '../../utils/format';
import AppText from '../kit/AppText';
import Panel from '../kit/Panel';
import TextLink from '../kit/TextLink';
import FlagSheet from './FlagSheet';
import ReportBody from './ReportBody';

function FlagControl({ report, isOwn }) {
  const { t } = useTranslation('restaurant');
  const { user } = useAccount();
  const next = usePathname();
  const [step, setStep] = useState('idle');

  if (isOwn || step === 'flagged') {
    return (
      <AppText variant="small" tone="muted">
        {t(isOwn ? 'reports.own' : 'reports.flagged')}
      </AppText>
    );
  }
  return (
    <>
      <TextLink
        label={t('reports.flag')}
        aria-label={t('reports.flagLabel', { day: formatDay(report.visitDate) })}
        className="items-end"
        onPress={() =>
          user ? setStep('asking') : router.push({ pathname: '/sign-in', params: { next } })
        }
      />
      {step === 'asking' && (
        <FlagSheet
          report={report}
          onFlagged={() => setStep('flagged')}
          onClose={() => setStep('idle')}
        />
      )}
    </>
  );
}

export default function PublicReport({ report, currency, isOwn }) {
  const { t } = useTranslation('restaurant');
  const title = t('reports.visit', { day: formatDay(report.visitDate) });

  return (
    <Panel flush>
      <View role="group" aria-label={title} className="gap-2 px-3.5 pb-3.5 pt-1">
        <View className="-mb-2 min-h-11 flex-row items-center gap-3">
          <AppText variant="label" level={2} className="flex-1">
            {title}
          </AppText>
          <FlagControl report={report} isOwn={isOwn} />
        </View>
        <ReportBody report={report} currency={currency} />
      </View>
    </Panel>
  );
}
