import { listingChangesSchema } from '@fee-guide/rules';
import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { changeListing } from '../../api/moderation';
import { showRefusal } from '../../utils/errorText';
import { showToast } from '../../utils/feedback';
import ListingFields from '../addRestaurant/ListingFields';
import FormError from '../kit/FormError';
import FormField from '../kit/FormField';
import Page from '../kit/Page';
import Panel from '../kit/Panel';
import PillButton from '../kit/PillButton';
import ToggleSwitch from '../kit/ToggleSwitch';
import FormExit from '../navigation/FormExit';
import { useKeptThroughSignIn } from '../navigation/useKeptThroughSignIn';
import PinPanel from './PinPanel';

/** Only what changed is checked and sent, so an import with no cuisine can still be corrected. */
const changesTo = (stored) =>
  z.preprocess(
    (values) =>
      Object.fromEntries(Object.entries(values).filter(([name, value]) => value !== stored[name])),
    listingChangesSchema,
  );

export default function ListingEditor({ restaurant, ...pageProps }) {
  const { t } = useTranslation('moderation', { keyPrefix: 'listing' });
  const { id, name, address, cuisine, currency, lat, lng, listed } = restaurant;
  const stored = { name, address, cuisine, currency, lat, lng, listed };
  const form = useForm({ resolver: zodResolver(changesTo(stored)), defaultValues: stored });
  useKeptThroughSignIn(form);
  const { control } = form;

  const save = form.handleSubmit((changes) =>
    changeListing(id, changes).then(
      () => showToast(t('saved')),
      (error) => showRefusal(form, error),
    ),
  );

  return (
    <Page
      {...pageProps}
      footer={
        <>
          <FormError control={control} />
          <PillButton label={t('save')} busy={form.formState.isSubmitting} onPress={save} />
        </>
      }
    >
      <Panel>
        <ListingFields form={form} />
        <FormField
          control={control}
          name="currency"
          label={t('currency')}
          hint={t('currencyHint')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </Panel>
      <Panel>
        <Controller
          control={control}
          name="listed"
          render={({ field }) => (
            <ToggleSwitch
              label={t('listed')}
              hint={t('listedHint')}
              value={field.value}
              onValueChange={field.onChange}
            />
          )}
        />
      </Panel>
      <PinPanel form={form} />
      <FormExit control={control} afterSave={`/restaurant/${id}`} />
    </Page>
  );
}
