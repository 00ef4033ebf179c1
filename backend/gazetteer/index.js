import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import Database from 'better-sqlite3';
import countryToCurrency from 'country-to-currency';
import { unitVector } from '../database/search/area.js';

export const GAZETTEER_FILE = fileURLToPath(
  new URL('../../build/gazetteer.sqlite', import.meta.url),
);

// In Earth radii: about 2 km.
const FIRST_REACH = 0.0003;

const NEAREST_TOWN = `
  select towns.*, (x0-@x)*(x0-@x) + (y0-@y)*(y0-@y) + (z0-@z)*(z0-@z) as chordSquared
  from town_space cross join towns using (id)
  where x1 >= @x - @reach and x0 <= @x + @reach
    and y1 >= @y - @reach and y0 <= @y + @reach
    and z1 >= @z - @reach and z0 <= @z + @reach
    and chordSquared <= @reach * @reach
  order by chordSquared limit 1`;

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
  const nearest = db.prepare(NEAREST_TOWN);
  const towns = db.prepare(TOWNS_NAMED);
  const areas = db.prepare('select country, region from area_names where key = ?');
  const postcode = db.prepare('select * from postcodes where code = ?');

  function nearestTown(position) {
    const centre = unitVector(position);
    // No two points are more than 2 radii apart.
    for (let reach = FIRST_REACH; reach < 6; reach *= 3) {
      const town = nearest.get({ ...centre, reach });
      if (town) return town;
    }
    throw new RangeError('A position needs a latitude and a longitude.');
  }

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
