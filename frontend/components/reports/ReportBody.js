import { isExpired, LIVE_DAYS, utcDate } from '@fee-guide/rules';
import { useTranslation } from 'react-i18next';
import ReportAmounts from '../fees/ReportAmounts';
import AppText from '../kit/AppText';

/** A report as everyone sees it: its amounts and note, and whether it has expired. */
export default function ReportBody({ report, currency }) {
  const { t } = useTranslation('restaurant');
  return (
    <>
      <ReportAmounts report={report} currency={currency} />
      {report.note && <AppText>{t('reports.note', { note: report.note })}</AppText>}
      {isExpired(report.visitDate, utcDate(new Date())) && (
        <AppText variant="small" tone="muted">
          {t('reports.expired', { days: LIVE_DAYS })}
        </AppText>
      )}
    </>
  );
}
