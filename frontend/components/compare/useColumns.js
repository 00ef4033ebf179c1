import { useMemo, useState } from 'react';
import { useCompareSet } from '../../providers/CompareSetProvider';
import { useTextScale } from '../../utils/useTextScale';
import { createColumnMotion } from './columnMotion';

// At the usual text size. Any narrower, and words would break in the middle.
const NARROWEST_COLUMN = 92;
const DIGIT_WIDTH = 11;
const CELL_PADDING = 12;

/** Lays the restaurants out side by side, or `stacked` where large text leaves no room for that. */
export function useColumns(restaurants) {
  const { ids, remove } = useCompareSet();
  const [tableWidth, setTableWidth] = useState(0);
  const textScale = useTextScale();

  const motions = useMemo(
    () => new Map(ids.map((id) => [id, createColumnMotion(() => remove(id))])),
    [ids, remove],
  );

  const share = Math.floor(tableWidth / restaurants.length);
  const stacked = tableWidth > 0 && share < NARROWEST_COLUMN * textScale;

  return {
    stacked,
    columns: restaurants.map((restaurant) => ({
      restaurant,
      motion: motions.get(restaurant.id),
      width: share,
      digitsThatFit: share > 0 ? (share - CELL_PADDING) / (DIGIT_WIDTH * textScale) : Infinity,
      stacked,
    })),
    measure: ({ nativeEvent }) => setTableWidth(nativeEvent.layout.width),
  };
}
