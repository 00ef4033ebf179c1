import { useState } from 'react';
import { useConnection } from '../../providers/ConnectionProvider';
import { useIsCramped } from '../../utils/useIsCramped';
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
import ViewToggle from './ViewToggle';

export default function NearbySearch() {
  const { online } = useConnection();
  const origin = useSearchPlace();
  const [text, setText] = useState('');
  const [criteria, setCriteria] = useState(DEFAULT_CRITERIA);
  const [view, setView] = useState('list');
  const [choosingPlace, setChoosingPlace] = useState(false);
  const q = useSettledText(text.trim());
  const cramped = useIsCramped();
  const { place } = origin;

  if (!online) return <OfflineSearch place={place} text={text} />;
  if (!place) return <PlacePrompt origin={origin} />;

  const change = (changes) => setCriteria((current) => ({ ...current, ...changes }));
  const viewToggle = <ViewToggle view={view} onChange={setView} />;

  return (
    <Page tab scroll={false}>
      <QueryPanel
        text={text}
        place={place}
        radiusKm={criteria.radiusKm}
        onChangeText={setText}
        onChangePlace={() => setChoosingPlace(true)}
      >
        {!cramped && viewToggle}
      </QueryPanel>
      <CriteriaChips criteria={criteria} onChange={change}>
        {cramped && viewToggle}
      </CriteriaChips>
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
