import { z } from 'zod';

import { deviceRecord } from '../storage';

// Android cannot read a stored value of over 2 MB, and a browser gives a site about 5 MB in all.
export const SAVED_LIMITS = { opened: 50, searchRows: 150, characters: 600_000 };

const savedSchema = z.looseObject({
  id: z.string(),
  name: z.string(),
  currency: z.string(),
  fees: z.array(z.looseObject({})),
  fetchedAt: z.number(),
});

const record = deviceRecord({
  name: 'restaurants',
  version: 1,
  schema: z.array(savedSchema),
  fallback: [],
});

/** Restaurants that were opened have their own allowance, so a long search evicts none of them. */
function withinLimits(restaurants) {
  const opened = restaurants.filter((saved) => saved.opened).slice(0, SAVED_LIMITS.opened);
  const rows = restaurants.filter((saved) => !saved.opened).slice(0, SAVED_LIMITS.searchRows);

  const kept = new Set();
  let characters = 0;
  for (const saved of [...opened, ...rows]) {
    characters += JSON.stringify(saved).length;
    if (characters > SAVED_LIMITS.characters) break;
    kept.add(saved);
  }
  return restaurants.filter((saved) => kept.has(saved));
}

/** A search row carries no evidence; the saved evidence stays while it explains the same score. */
function copyOf({ distanceKm: _distance, ...restaurant }, previous, fetchedAt) {
  const sameScore = previous?.scoreUpdatedAt === restaurant.scoreUpdatedAt;
  return {
    ...restaurant,
    evidence: restaurant.evidence ?? (sameScore ? previous?.evidence : undefined),
    opened: Boolean(restaurant.evidence || previous?.opened),
    fetchedAt,
  };
}

export const readSavedRestaurants = record.read;

export function saveRestaurants(restaurants, fetchedAt) {
  return record.update((saved) => {
    const others = new Map(saved.map((copy) => [copy.id, copy]));
    const fresh = restaurants.map((each) => copyOf(each, others.get(each.id), fetchedAt));
    fresh.forEach(({ id }) => others.delete(id));
    return withinLimits([...fresh, ...others.values()]);
  });
}

export const dropSavedRestaurant = (id) =>
  record.update((saved) => saved.filter((copy) => copy.id !== id));
