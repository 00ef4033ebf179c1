import { useTranslation } from 'react-i18next';
import AppText from '../kit/AppText';
import Page from '../kit/Page';
import Panel from '../kit/Panel';
import PillButton from '../kit/PillButton';
import LocateButton from '../place/LocateButton';
import PlaceChoiceSheet from '../place/PlaceChoiceSheet';
import useLocator from '../place/useLocator';
import usePlaceLookup from '../place/usePlaceLookup';
import ListingFields from './ListingFields';

export default function DetailsStep({ form, onPlace }) {
  const { t } = useTranslation('addRestaurant');
  const { handleSubmit } = form;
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
        <ListingFields
          form={form}
          enterKeyHint="search"
          onEdit={lookup.reset}
          onSubmitEditing={findAddress}
          error={lookup.problem}
        />
      </Panel>
      <AppText variant="small" tone="muted" className="px-2 pt-1 text-center">
        {t(lookup.notFound ? 'details.notFoundHint' : 'details.atRestaurant')}
      </AppText>
      <LocateButton locator={locator} onPress={locate} />
      <PlaceChoiceSheet lookup={lookup} />
    </Page>
  );
}
