import { keyText, NUMBER } from '../columnTypes.js';

const OPEN_HOURS = ['open0', 'open1', 'open2', 'open3', 'open4', 'open5', 'open6'];

// Each search index holds every column that a search tests, so only a page's own rows are read.
const TESTED = ['listed', 'traits', 'x', 'y', 'z', ...OPEN_HOURS, 'cuisineKey'];

const SEARCH_INDEXES = {
  restaurants_by_position: ['band', 'lng', 'scoreRank', ...TESTED, 'nameKey', 'id'],
  restaurants_by_score: ['cell', 'scoreRank', 'nameKey', 'id', ...TESTED],
  restaurants_by_name: ['cell', 'nameKey', 'id', ...TESTED],
};

const STALE_INDEXES = {
  restaurants_by_stale_date: ['staleOn'],
  restaurants_by_stale_area: ['band', 'staleOn', 'lng', 'x', 'y', 'z', 'id'],
};

export async function up(db) {
  const columns = [
    ['band', 'integer', 0],
    ['cell', 'integer', 0],
    ...['x', 'y', 'z'].map((axis) => [axis, NUMBER, 0]),
    ['nameKey', keyText(db), ''],
    ['cuisineKey', keyText(db), ''],
    // A new listing is unscored, with no shield and no hours.
    ['scoreRank', 'integer', 101],
    ['traits', 'integer', 1],
    ...OPEN_HOURS.map((day) => [day, 'integer', 0]),
  ];
  for (const [name, type, initial] of columns) {
    await db.schema
      .alterTable('restaurants')
      .addColumn(name, type, (column) => column.notNull().defaultTo(initial))
      .execute();
  }

  for (const [name, indexed] of Object.entries(SEARCH_INDEXES)) {
    await db.schema.createIndex(name).on('restaurants').columns(indexed).execute();
  }
  for (const [name, indexed] of Object.entries(STALE_INDEXES)) {
    await db.schema
      .createIndex(name)
      .on('restaurants')
      .columns(indexed)
      .where('staleOn', 'is not', null)
      .execute();
  }
}
