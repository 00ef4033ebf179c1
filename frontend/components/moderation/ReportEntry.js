import { FLAG_REASONS } from '@fee-guide/rules';
import { useTranslation } from 'react-i18next';
import { ruleOn } from '../../api/moderation';
import { formatDay } from '../../utils/format';
import { dotted } from '../fees/feeWords';
import TagList from '../fees/TagList';
import ReportBody from '../reports/ReportBody';
import DecisionButton from './DecisionButton';
import QueueEntry from './QueueEntry';

function Decision({ report, name, ruling = name, ...props }) {
  const { t } = useTranslation('moderation');
  return (
    <DecisionButton
      label={t(`report.${name}.action`)}
      doneText={t(`report.${name}.done`)}
      decide={() => ruleOn('reports', report, ruling)}
      {...props}
    />
  );
}

function Decisions({ report }) {
  if (report.status === 'hidden') return <Decision report={report} name="restore" />;
  return (
    <>
      <Decision report={report} name="hide" />
      <Decision report={report} name="clear" ruling="restore" variant="secondary" />
    </>
  );
}

export default function ReportEntry({ item: report }) {
  const { t } = useTranslation('moderation');
  const { restaurant, reasons, status } = report;

  const reasonText = ({ reason, count }) =>
    FLAG_REASONS.includes(reason)
      ? t('report.flag', { reason: t(`restaurant:flag.reason.${reason}`), flags: count })
      : t(`report.system.${reason}`);

  const whyHere = [
    ...(status === 'hidden' ? [{ icon: 'eye-closed', label: t('report.hidden') }] : []),
    ...reasons.map((reason) => ({ icon: 'report', label: reasonText(reason) })),
  ];
  const hint = dotted(
    t('restaurant:reports.visit', { day: formatDay(report.visitDate) }),
    t('accountAge', { count: report.authorAccountDays }),
  );

  return (
    <QueueEntry
      restaurant={restaurant}
      hint={hint}
      barred={report.own && t('report.own')}
      actions={<Decisions report={report} />}
    >
      <TagList tags={whyHere.map((tag) => ({ ...tag, variant: 'band' }))} />
      <ReportBody report={report} currency={restaurant.currency} />
    </QueueEntry>
  );
}
