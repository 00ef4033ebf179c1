import { LIMITS, text } from '@fee-guide/rules';
import { z } from 'zod';

export const placeQuery = z.object({
  q: text(LIMITS.address).describe('A town, a postcode or a street address'),
});

export const placeSchema = z.object({
  label: z.string(),
  lat: z.number(),
  lng: z.number(),
  country: z.string(),
  precision: z.enum(['address', 'street', 'postcode', 'city']),
});

export const creditSchema = z.object({ source: z.string(), text: z.string() });
