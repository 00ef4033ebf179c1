import { allCredits } from '../database/credits.js';

const GAZETTEER_CREDITS = [
  { source: 'GeoNames', text: 'Towns, regions and US ZIP codes from geonames.org, CC BY 4.0' },
  {
    source: 'zipcodes',
    text: 'Postcodes of Canada and the US territories from the zipcodes package, BSD licence',
  },
];

/** The credits of the bundled gazetteer, then those of imported files. */
export const listCredits = async ({ db }) => [...GAZETTEER_CREDITS, ...(await allCredits(db))];
