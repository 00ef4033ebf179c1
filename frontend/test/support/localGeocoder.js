import { foldText } from '@fee-guide/rules';

const wordsOf = (text) =>
  foldText(text)
    .split(/[\s,]+/)
    .filter(Boolean);

/** The geocoder's interface over a fixed list: a place matches when it has every typed word. */
export const createLocalGeocoder = (places) => ({
  find: async (text) =>
    places.filter(({ label }) => wordsOf(text).every((word) => wordsOf(label).includes(word))),
});
