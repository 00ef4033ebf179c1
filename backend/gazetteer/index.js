import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import Database from 'better-sqlite3';
import countryToCurrency from 'country-to-currency';
import { nearestTownFinder } from './nearestTown.js';

export const GAZETTEER_FILE = fileURLToPath(
  new URL('../../build/gazetteer.sqlite', import.meta.url),
);

const TOWNS_NAMED = `
  select towns.*, isAlias, regions.name as regionName
  from town_names join towns on id = townId left join regions using (country, region)
  where key = ?`;

/** The bundled, read-only towns, regions and postcodes. Keys are made by `placeKey`. */
export function openGazetteer(file = GAZETTEER_FILE) {
  if (!existsSync(file)) {
    throw new Error('The gazetteer is not built. Run "node backend/gazetteer/build.js".');
  }
  const db = new Database(file, { readonly: true });
  const nearestTown = nearestTownFinder(db);
  const towns = db.prepare(TOWNS_NAMED);
  const areas = db.prepare('select country, region from area_names where key = ?');
  const postcode = db.prepare('select * from postcodes where code = ?');

  const countryAt = (position) => nearestTown(position).country;

  return {
    townsNamed: (key) => towns.all(key),
    /** Regions and countries; a country's `region` is ''. */
    areasNamed: (key) => areas.all(key),
    postcode: (code) => postcode.get(code),
    nearestTown,
    countryAt,
    currencyAt: ({ lat, lng, country }) =>
      countryToCurrency[country] ?? countryToCurrency[countryAt({ lat, lng })],
    close: () => db.close(),
  };
}
