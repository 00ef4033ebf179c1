import { useTranslation } from 'react-i18next';
import { thenFocus } from '../../utils/forms';
import AppText from '../kit/AppText';
import FormField from '../kit/FormField';
import Page from '../kit/Page';
import Panel from '../kit/Panel';
import PillButton from '../kit/PillButton';
import Sheet from '../kit/Sheet';
import LocateButton from '../place/LocateButton';
import PlaceChoices from '../place/PlaceChoices';
import useLocator from '../place/useLocator';
import usePlaceLookup from '../place/usePlaceLookup';

export default function DetailsStep({ form, onPlace }) {
  const { t } = useTranslation('addRestaurant');
  const { control, handleSubmit } = form;
  const locator = useLocator({ precise: true });
  const lookup = usePlaceLookup(onPlace);

  const findAddress = handleSubmit((details) => lookup.find(details.address));
  const locate = handleSubmit(() =>
    locator.locate((position) => onPlace({ ...position, precision: 'device' })),
  );

  return (
    <Page
      title={t('title')}
      leave="close"
      footer={<PillButton label={t('details.find')} busy={lookup.busy} onPress={findAddress} />}
    >
      <Panel icon="plus-circle" title={t('details.title')}>
        <FormField
          control={control}
          name="name"
          label={t('details.name')}
          autoCapitalize="words"
          {...thenFocus(form, 'cuisine')}
        />
        <FormField
          control={control}
          name="cuisine"
          label={t('details.cuisine')}
          placeholder={t('details.cuisinePlaceholder')}
          {...thenFocus(form, 'address')}
        />
        <FormField
          control={control}
          name="address"
          label={t('details.address')}
          hint={t('details.addressHint')}
          autoCapitalize="words"
          autoCorrect={false}
          enterKeyHint="search"
          onEdit={lookup.reset}
          onSubmitEditing={findAddress}
          {...(lookup.problem && { error: lookup.problem })}
        />
      </Panel>
      <AppText variant="small" tone="muted" className="px-2 pt-1 text-center">
        {t(lookup.notFound ? 'details.notFoundHint' : 'details.atRestaurant')}
      </AppText>
      <LocateButton locator={locator} onPress={locate} />
      <Sheet
        visible={Boolean(lookup.choices)}
        title={t('search:place.which')}
        onClose={lookup.reset}
      >
        <PlaceChoices places={lookup.choices} onChoose={onPlace} />
      </Sheet>
    </Page>
  );
}
