import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { makeScratch } from '../../../scripts/support/scratch.js';
import { addressImporter } from '../../importers/addresses.js';
import { restaurantImporter } from '../../importers/restaurants.js';
import { runImport } from '../../importers/run.js';
import { startTestApi } from './api.js';
import { testGazetteer } from './gazetteer.js';

export const lines = (...rows) => `${rows.join('\n')}\n`;

export const feature = (id, properties, coordinates, type = 'Point') => ({
  type: 'Feature',
  id,
  properties,
  geometry: { type, coordinates },
});

export const featureCollection = (...features) =>
  JSON.stringify({ type: 'FeatureCollection', features }, null, 1);

/** A test API on an empty database, with ways to import text or bytes. It ends with test `t`. */
export async function importingApi(t, engine = 'sqlite') {
  const api = await startTestApi(engine);
  const { folder, remove } = makeScratch('import');
  t.after(() => api.close().finally(remove));

  let files = 0;
  async function fileOf(content) {
    const file = path.join(folder, `file${(files += 1)}`);
    await writeFile(file, content);
    return file;
  }

  const importWith = (importer) => async (content, options) => {
    const skips = [];
    const { uncredited, ...counts } = await runImport(
      { db: api.db, gazetteer: testGazetteer(), now: api.clock.now },
      importer,
      {
        ...options,
        file: await fileOf(content),
        onSkip: ({ line, cause }) => skips.push([line, cause]),
      },
    );
    return { ...counts, skips };
  };

  return {
    ...api,
    fileOf,
    importRestaurants: importWith(restaurantImporter),
    importAddresses: importWith(addressImporter),
    places: async (q) => (await api.ok(null, 'GET', `/places?${new URLSearchParams({ q })}`)).items,
    /** Every listing as the API shows it, by name. */
    async listings() {
      const ids = await api.db
        .selectFrom('restaurants')
        .select('id')
        .orderBy('nameKey')
        .orderBy('lat')
        .execute();
      return Promise.all(ids.map(api.detail));
    },
  };
}
