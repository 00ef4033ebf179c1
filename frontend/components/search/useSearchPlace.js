import { distanceKm } from '@fee-guide/rules';
import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { z } from 'zod';
import { deviceRecord } from '../../storage';
import { readPosition } from '../../utils/position';
import useLocator from '../place/useLocator';
import { readStartPlace } from './startPlace';

const WORTH_A_NEW_SEARCH_KM = 0.1;

const lastTypedPlace = deviceRecord({
  name: 'search-place',
  version: 1,
  schema: z.object({ label: z.string(), lat: z.number(), lng: z.number() }).nullable(),
  fallback: null,
});

const isDevice = (place) => Boolean(place) && !place.label;

/**
 * The centre of the search: the device's `{ lat, lng }`, or a typed place with its `label`.
 * When the device gives no position, the place typed last time spares a second prompt.
 */
export default function useSearchPlace() {
  const [startPlace] = useState(readStartPlace);
  const [place, setPlace] = useState(startPlace);
  const [remembered, setRemembered] = useState(null);
  const locator = useLocator({ initialStatus: startPlace ? 'idle' : 'locating' });
  const { locate } = locator;

  if (!place && remembered && locator.problem) setPlace(remembered);

  useEffect(() => {
    if (startPlace) return;
    lastTypedPlace.read().then(setRemembered);
    locate(setPlace);
  }, [locate, startPlace]);

  const followsDevice = isDevice(place);
  const followDevice = useCallback(async () => {
    if (!followsDevice) return;
    const { position } = await readPosition();
    const moved = (from) =>
      position && isDevice(from) && distanceKm(from, position) > WORTH_A_NEW_SEARCH_KM;
    setPlace((current) => (moved(current) ? position : current));
  }, [followsDevice]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') followDevice();
    });
    return () => subscription.remove();
  }, [followDevice]);

  return {
    place,
    locator,
    followDevice,
    chooseDevice: (onLocated) =>
      locate((position) => {
        setPlace(position);
        onLocated?.();
      }),
    choose({ label, lat, lng }) {
      locator.cancel();
      setPlace({ label, lat, lng });
      lastTypedPlace.write({ label, lat, lng }).catch(() => {});
    },
  };
}
