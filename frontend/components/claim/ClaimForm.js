import { claimSchema } from '@fee-guide/rules';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { submitClaim } from '../../api/claims';
import { showRefusal } from '../../utils/errorText';
import { hapticSuccess } from '../../utils/feedback';
import { thenFocus } from '../../utils/forms';
import AppText from '../kit/AppText';
import FormError from '../kit/FormError';
import FormField from '../kit/FormField';
import Notice from '../kit/Notice';
import Panel from '../kit/Panel';
import PillButton from '../kit/PillButton';
import LeaveGuard from '../navigation/LeaveGuard';
import { useKeptThroughSignIn } from '../navigation/useKeptThroughSignIn';

export default function ClaimForm({ restaurant }) {
  const { t } = useTranslation('claim');
  const form = useForm({
    resolver: zodResolver(claimSchema),
    defaultValues: { roleTitle: '', contactPhone: '', proofNote: '' },
  });
  useKeptThroughSignIn(form);
  const { control, formState } = form;

  const submit = form.handleSubmit((details) =>
    submitClaim(restaurant.id, details).then(hapticSuccess, (error) => showRefusal(form, error)),
  );

  return (
    <>
      <AppText>{t('intro', { name: restaurant.name })}</AppText>
      <Panel>
        <FormField
          control={control}
          name="roleTitle"
          label={t('roleTitle')}
          hint={t('roleTitleHint')}
          autoComplete="organization-title"
          {...thenFocus(form, 'contactPhone')}
        />
        <FormField
          control={control}
          name="contactPhone"
          label={t('contactPhone')}
          inputMode="tel"
          autoComplete="tel"
          {...thenFocus(form, 'proofNote')}
        />
        <FormField
          multiline
          control={control}
          name="proofNote"
          label={t('proofNote')}
          hint={t('proofNoteHint')}
        />
        <Notice tone="plain" icon="lock" text={t('privacy')} />
      </Panel>
      <FormError control={control} />
      <PillButton label={t('submit')} busy={formState.isSubmitting} onPress={submit} />
      <LeaveGuard active={formState.isDirty} />
    </>
  );
}
