import { useTranslation } from 'react-i18next';
import { thenFocus } from '../../utils/forms';
import FormField from '../kit/FormField';

/** A listing's name, cuisine and address. Other props go to the address. */
export default function ListingFields({ form, ...addressProps }) {
  const { t } = useTranslation('addRestaurant', { keyPrefix: 'details' });
  const { control } = form;

  return (
    <>
      <FormField
        control={control}
        name="name"
        label={t('name')}
        autoCapitalize="words"
        {...thenFocus(form, 'cuisine')}
      />
      <FormField
        control={control}
        name="cuisine"
        label={t('cuisine')}
        placeholder={t('cuisinePlaceholder')}
        {...thenFocus(form, 'address')}
      />
      <FormField
        control={control}
        name="address"
        label={t('address')}
        hint={t('addressHint')}
        autoCapitalize="words"
        autoCorrect={false}
        {...addressProps}
      />
    </>
  );
}
