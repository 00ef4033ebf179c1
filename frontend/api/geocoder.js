import { client } from './client';

/**
 * All that the app knows of geocoding. `find(text)` resolves to the places that match, best first,
 * each `{ label, lat, lng, country, precision }`, and to none when the text is unknown.
 */
export const geocoder = {
  find: async (text) => (await client.get('/places', { params: { q: text } })).data.items,
};
