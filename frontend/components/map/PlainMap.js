import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Glyph from '../kit/Glyph';
import GlyphButton from '../kit/GlyphButton';
import ClusterPin from './ClusterPin';
import DragSurface from './DragSurface';
import MapGrid from './MapGrid';
import { clusterPins, dragged, fitting, fromPanel, toPanel, zoomed } from './viewport';

const PLACED_PIN_SIZE = 36;
const CONTROL = 'border border-line bg-panel';

function PlacedPin({ x, y }) {
  const { t } = useTranslation('search');
  return (
    <View
      accessible
      role="img"
      aria-label={t('map.pin')}
      className="pointer-events-none absolute items-center"
      style={{ left: x - PLACED_PIN_SIZE / 2, top: y - PLACED_PIN_SIZE, width: PLACED_PIN_SIZE }}
    >
      <Glyph name="location" size={PLACED_PIN_SIZE} tone="brand" />
    </View>
  );
}

function Drawing({ size, centre, restaurants = [], selectedIds, onSelect, pin, onMovePin }) {
  const { t } = useTranslation('search');
  const [moved, setMoved] = useState(null);
  const viewport = moved ?? fitting([centre, ...restaurants], size);

  function pressCluster({ members }) {
    const closer = fitting(members, size, 0);
    const separable = clusterPins(members, closer, size).length > 1;
    // Holding the viewport keeps the pins at one scale when the selection takes room from the map.
    setMoved(separable ? closer : { ...viewport, middle: members[0] });
    onSelect(separable ? [] : members.map(({ id }) => id));
  }

  return (
    <>
      <MapGrid viewport={viewport} size={size} origin={toPanel(centre, viewport, size)} />
      <DragSurface
        onDrag={(by) => setMoved((current) => dragged(current ?? viewport, by))}
        onTap={(spot) => (pin ? onMovePin(fromPanel(spot, viewport, size)) : onSelect([]))}
      />
      {clusterPins(restaurants, viewport, size).map((cluster) => (
        <ClusterPin
          key={cluster.members[0].id}
          cluster={cluster}
          selected={cluster.members.some(({ id }) => selectedIds.includes(id))}
          onPress={() => pressCluster(cluster)}
        />
      ))}
      {pin && <PlacedPin {...toPanel(pin, viewport, size)} />}
      <View className="absolute bottom-1.5 right-1.5 flex-row gap-1.5">
        {moved && (
          <GlyphButton
            icon="screen-full"
            label={t('map.reset')}
            tone="brand"
            className={CONTROL}
            onPress={() => setMoved(null)}
          />
        )}
        <GlyphButton
          icon="dash"
          label={t('map.zoomOut')}
          tone="brand"
          className={CONTROL}
          onPress={() => setMoved(zoomed(viewport, 1 / 2))}
        />
        <GlyphButton
          icon="plus"
          label={t('map.zoomIn')}
          tone="brand"
          className={CONTROL}
          onPress={() => setMoved(zoomed(viewport, 2))}
        />
      </View>
    </>
  );
}

/** Pins to scale on a panel with north at the top, for where there are no map tiles. */
export default function PlainMap(props) {
  const { t } = useTranslation('search');
  const [size, setSize] = useState(null);

  const measure = ({ nativeEvent: { layout } }) => setSize(layout);

  return (
    <View
      role="group"
      aria-label={t('map.label')}
      className="flex-1 overflow-hidden rounded-panel border border-line bg-panel"
      onLayout={measure}
    >
      {size && <Drawing size={size} {...props} />}
    </View>
  );
}
