import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import MapView, { Marker, PROVIDER_GOOGLE } from 'react-native-maps';
import { useAppearance } from '../../providers/AppearanceProvider';
import { shieldLabel } from '../kit/ShieldBadge';
import ShieldMark from '../kit/ShieldMark';
import { boundsOf, KM_PER_DEGREE, kmPerDegreeEast } from './projection';

export const TILE_TIMEOUT_MS = 15_000;
const MARKER_DRAW_MS = 500;
const SMALLEST_SPAN_KM = 0.3;
const PADDING = 1.4;

const toCoordinate = ({ lat, lng }) => ({ latitude: lat, longitude: lng });
const toPoint = ({ nativeEvent: { coordinate } }) => ({
  lat: coordinate.latitude,
  lng: coordinate.longitude,
});

function regionAround(points) {
  const { middle, widthKm, heightKm } = boundsOf(points);
  const padded = (km) => Math.max(km * PADDING, SMALLEST_SPAN_KM);
  return {
    ...toCoordinate(middle),
    latitudeDelta: padded(heightKm) / KM_PER_DEGREE,
    longitudeDelta: padded(widthKm) / kmPerDegreeEast(middle),
  };
}

function ShieldMarker({ restaurant, selected, onPress }) {
  const { t } = useTranslation();
  const [drawing, setDrawing] = useState(true);

  // The map copies a tracked marker to a bitmap on every frame, so tracking stops once it is drawn.
  useEffect(() => {
    const timer = setTimeout(() => setDrawing(false), MARKER_DRAW_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker
      coordinate={toCoordinate(restaurant)}
      accessibilityLabel={`${restaurant.name}. ${shieldLabel(t, restaurant)}`}
      tracksViewChanges={drawing}
      zIndex={selected ? 1 : 0}
      stopPropagation
      onPress={onPress}
    >
      <ShieldMark score={restaurant.score} shield={restaurant.shield} size={selected ? 52 : 40} />
    </Marker>
  );
}

export default function GoogleMap({
  centre,
  restaurants = [],
  selectedIds,
  onSelect,
  pin,
  onMovePin,
  onNoTiles,
}) {
  const { scheme } = useAppearance();
  const [loaded, setLoaded] = useState(false);

  // The map reports no error for a refused key or a failed tile. It just never finishes loading.
  useEffect(() => {
    if (loaded) return undefined;
    const timer = setTimeout(onNoTiles, TILE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [loaded, onNoTiles]);

  function pressMap(event) {
    if (event.nativeEvent.action === 'marker-press') return;
    if (pin) onMovePin(toPoint(event));
    else onSelect([]);
  }

  return (
    <View className="flex-1 overflow-hidden rounded-panel bg-panel">
      <MapView
        testID="google-map"
        provider={PROVIDER_GOOGLE}
        style={{ flex: 1 }}
        initialRegion={regionAround([centre, ...restaurants])}
        userInterfaceStyle={scheme}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        onMapLoaded={() => setLoaded(true)}
        onPress={pressMap}
        onPoiClick={pressMap}
      >
        {restaurants.map((restaurant) => {
          const selected = selectedIds.includes(restaurant.id);
          return (
            <ShieldMarker
              key={[restaurant.id, restaurant.score, selected, scheme].join()}
              restaurant={restaurant}
              selected={selected}
              onPress={() => onSelect([restaurant.id])}
            />
          );
        })}
        {pin && (
          <Marker
            draggable
            coordinate={toCoordinate(pin)}
            onDragEnd={(event) => onMovePin(toPoint(event))}
          />
        )}
      </MapView>
    </View>
  );
}
