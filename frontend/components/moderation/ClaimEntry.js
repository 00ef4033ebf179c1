import { daysBetween, LIMITS, utcDate } from '@fee-guide/rules';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ruleOn } from '../../api/moderation';
import { formatDay } from '../../utils/format';
import { dinersReportText, dotted, feeAmount, feeName } from '../fees/feeWords';
import AppText from '../kit/AppText';
import Notice from '../kit/Notice';
import DecisionButton from './DecisionButton';
import QueueEntry from './QueueEntry';

function Fact({ name, value }) {
  return (
    <View accessible>
      <AppText variant="caption" tone="muted">
        {name}
      </AppText>
      <AppText selectable>{value}</AppText>
    </View>
  );
}

function Decisions({ claim }) {
  const { t } = useTranslation('moderation', { keyPrefix: 'claim' });
  const isPending = claim.status === 'pending';
  const refusal = isPending ? 'reject' : 'revoke';

  return (
    <>
      {isPending && (
        <DecisionButton
          label={t('approve')}
          doneText={t('approved')}
          decide={() => ruleOn('claims', claim, 'approve')}
        />
      )}
      <DecisionButton
        variant="secondary"
        label={t(`${refusal}.action`)}
        doneText={t(`${refusal}.done`)}
        decide={() => ruleOn('claims', claim, 'reject')}
        question={{
          title: t(`${refusal}.question`),
          message: t(`${refusal}.effect`, {
            name: claim.restaurant.name,
            claimant: claim.claimant.displayName,
            days: LIMITS.reapplyDays,
          }),
          confirmLabel: t(`${refusal}.confirm`),
        }}
      />
    </>
  );
}

export default function ClaimEntry({ item: claim }) {
  const { t } = useTranslation('moderation');
  const { restaurant, claimant, contradictions } = claim;
  const accountDays = daysBetween(utcDate(claimant.createdAt), utcDate(new Date()));

  return (
    <QueueEntry
      restaurant={restaurant}
      hint={restaurant.address}
      barred={claim.own && t('claim.own')}
      actions={<Decisions claim={claim} />}
    >
      {contradictions.map((fee) => (
        <Notice
          key={fee.type}
          tone="plain"
          icon="people"
          title={feeName(fee.type)}
          text={dotted(
            t('claim.ownerAmount', { amount: feeAmount(fee, restaurant.currency) }),
            dinersReportText(fee, restaurant.currency),
          )}
        />
      ))}
      <Fact name={t('claim.claimant')} value={`${claimant.displayName}, ${claimant.email}`} />
      <Fact name={t('claim.role')} value={claim.roleTitle} />
      <Fact name={t('claim.phone')} value={claim.contactPhone} />
      <Fact name={t('claim.proof')} value={claim.proofNote} />
      <AppText variant="small" tone="muted">
        {dotted(
          t('claim.filed', { day: formatDay(claim.createdAt) }),
          t('accountAge', { count: Math.max(accountDays, 0) }),
        )}
      </AppText>
    </QueueEntry>
  );
}
