import { z } from 'zod';

import { LIMITS } from '../limits.js';
import { latitude, longitude, text } from './parts.js';

const letterCode = (length, code) =>
  z
    .string(code)
    .trim()
    .regex(new RegExp(`^[A-Za-z]{${length}}$`), code)
    .toUpperCase();

const listing = z.object({
  name: text(LIMITS.name),
  address: text(LIMITS.address),
  cuisine: text(LIMITS.cuisine),
  lat: latitude,
  lng: longitude,
});

export const newRestaurantSchema = listing.extend({
  country: letterCode(2, 'invalid').nullish(),
  confirmNew: z.boolean('invalid').optional(),
});

export const listingChangesSchema = listing
  .extend({ currency: letterCode(3, 'invalid_currency'), listed: z.boolean('invalid') })
  .partial();
