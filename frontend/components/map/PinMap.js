import { useCallback, useState } from 'react';
import { CAN_SHOW_GOOGLE_MAP } from '../../config';
import GoogleMap from './GoogleMap';
import PlainMap from './PlainMap';

/**
 * A map around `centre`: Google's where its tiles load, and a plain panel otherwise.
 * - To show results: `restaurants`, `selectedIds` and `onSelect(ids)`.
 * - To place one pin: `pin` and `onMovePin({ lat, lng })`.
 */
export default function PinMap(props) {
  const [hasTiles, setHasTiles] = useState(CAN_SHOW_GOOGLE_MAP);
  const giveUpOnTiles = useCallback(() => setHasTiles(false), []);
  return hasTiles ? <GoogleMap {...props} onNoTiles={giveUpOnTiles} /> : <PlainMap {...props} />;
}
