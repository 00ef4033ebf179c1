import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { publishOwnerDetails } from '../../api/claims';
import { errorText } from '../../utils/errorText';
import { hapticSuccess, showToast } from '../../utils/feedback';
import AppText from '../kit/AppText';
import FormError from '../kit/FormError';
import Page from '../kit/Page';
import PillButton from '../kit/PillButton';
import FormExit from '../navigation/FormExit';
import { useKeptThroughSignIn } from '../navigation/useKeptThroughSignIn';
import { ScoredFeeFields, WorthKnowingFields } from './FeeFields';
import HoursFields from './HoursFields';
import { ownerFormSchema, ownerFormValues, readHours } from './ownerForm';
import ScorePreview from './ScorePreview';

/** One field can settle another's error, as the highest preset does the lowest's. */
function RecheckOnChange({ form: { control, trigger } }) {
  const typed = useWatch({ control, compute: JSON.stringify });
  useEffect(() => void trigger(), [typed, trigger]);
  return null;
}

export default function OwnerEditor({ restaurant, ...pageProps }) {
  const { t } = useTranslation('owner');
  const { id, name, currency } = restaurant;
  const published = ownerFormValues(restaurant);
  const form = useForm({
    resolver: zodResolver(ownerFormSchema(currency)),
    defaultValues: published,
  });
  useKeptThroughSignIn(form);
  const { control } = form;
  const { errors, isSubmitting } = form.formState;
  const hasFieldErrors = Object.keys(errors).some((name) => name !== 'root');

  async function publish({ fees, hours }) {
    // Hours that came from an import stay the importer's to update, unless the owner changed them.
    const sameHours = JSON.stringify(hours) === JSON.stringify(readHours(published.days).hours);
    try {
      await publishOwnerDetails(id, sameHours ? { fees } : { fees, hours });
      hapticSuccess();
      showToast(t('published'));
    } catch (error) {
      form.setError('root', { message: errorText(error) });
    }
  }

  return (
    <Page
      {...pageProps}
      footer={
        <>
          <FormError control={control} />
          <PillButton
            label={t('publish')}
            busy={isSubmitting}
            onPress={form.handleSubmit(publish)}
          />
        </>
      }
    >
      <AppText variant="heading" level={2}>
        {name}
      </AppText>
      <AppText variant="small" tone="muted" className="-mt-2">
        {t('intro')}
      </AppText>
      <ScoredFeeFields control={control} restaurant={restaurant} />
      <ScorePreview control={control} restaurant={restaurant} />
      <WorthKnowingFields control={control} restaurant={restaurant} />
      <HoursFields form={form} />
      {hasFieldErrors && <RecheckOnChange form={form} />}
      <FormExit control={control} afterSave={`/restaurant/${id}`} />
    </Page>
  );
}
