import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useRestaurantToEdit } from '../../api/editing';
import Page from '../kit/Page';
import RestaurantState from '../restaurant/RestaurantState';
import ListingEditor from './ListingEditor';

export default function CorrectListing() {
  const { t } = useTranslation('moderation');
  const { id } = useLocalSearchParams();
  const query = useRestaurantToEdit(id);
  const page = { title: t('listing.title'), leave: 'close', backTo: `/restaurant/${id}` };

  if (query.data) return <ListingEditor restaurant={query.data} {...page} />;
  return (
    <Page {...page}>
      <RestaurantState query={query} />
    </Page>
  );
}
