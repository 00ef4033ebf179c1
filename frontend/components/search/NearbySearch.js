import { useState } from 'react';
import { useConnection } from '../../providers/ConnectionProvider';
import Page from '../kit/Page';
import { DEFAULT_CRITERIA } from './criteria';
import CriteriaChips from './CriteriaChips';
import OfflineSearch from './OfflineSearch';
import PlacePrompt from './PlacePrompt';
import PlaceSheet from './PlaceSheet';
import QueryPanel from './QueryPanel';
import SearchResults from './SearchResults';
import useSearchPlace from './useSearchPlace';
import useSettledText from './useSettledText';

export default function NearbySearch() {
  const { online } = useConnection();
  const origin = useSearchPlace();
  const [text, setText] = useState('');
  const [criteria, setCriteria] = useState(DEFAULT_CRITERIA);
  const [view, setView] = useState('list');
  const [choosingPlace, setChoosingPlace] = useState(false);
  const q = useSettledText(text.trim());
  const { place } = origin;

  if (!online) return <OfflineSearch place={place} text={text} />;
  if (!place) return <PlacePrompt origin={origin} />;

  const change = (changes) => setCriteria((current) => ({ ...current, ...changes }));

  return (
    <Page tab scroll={false}>
      <QueryPanel
        text={text}
        place={place}
        radiusKm={criteria.radiusKm}
        view={view}
        onChangeText={setText}
        onChangePlace={() => setChoosingPlace(true)}
        onChangeView={setView}
      />
      <CriteriaChips criteria={criteria} onChange={change} />
      <SearchResults
        search={{ lat: place.lat, lng: place.lng, q, ...criteria }}
        view={view}
        onChange={change}
        onRefresh={origin.followDevice}
      />
      <PlaceSheet visible={choosingPlace} origin={origin} onClose={() => setChoosingPlace(false)} />
    </Page>
  );
}
