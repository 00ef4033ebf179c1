import { keyText, NUMBER, required } from '../columnTypes.js';

export async function up(db) {
  const key = keyText(db);

  // The name and position as a file gave them, which a moderator's correction leaves alone.
  await db.schema.alterTable('restaurants').addColumn('importKey', key).execute();
  for (const [name, column] of [
    ['restaurants_by_place_id', 'placeId'],
    ['restaurants_by_import_key', 'importKey'],
  ]) {
    await db.schema
      .createIndex(name)
      .on('restaurants')
      .column(column)
      .where(column, 'is not', null)
      .execute();
  }

  await db.schema
    .createTable('address_points')
    .addColumn('cell', 'integer', required)
    .addColumn('streetKey', key, required)
    .addColumn('house', key, required)
    .addColumn('streetType', key, required)
    // The position to about 100 m, so that the flats of one building make one point.
    .addColumn('spot', key, required)
    .addColumn('houseNumber', 'integer', required)
    .addColumn('streetLine', 'text', required)
    .addColumn('town', 'text', required)
    .addColumn('postcode', 'text', required)
    .addColumn('lat', NUMBER, required)
    .addColumn('lng', NUMBER, required)
    .addPrimaryKeyConstraint('address_points_pkey', [
      'streetKey',
      'house',
      'cell',
      'streetType',
      'spot',
    ])
    .execute();
  await db.schema
    .createIndex('address_points_by_street')
    .on('address_points')
    .columns(['cell', 'streetKey', 'houseNumber'])
    .execute();

  await db.schema
    .createTable('credits')
    .addColumn('source', key, required)
    .addColumn('text', key, required)
    .addPrimaryKeyConstraint('credits_pkey', ['source', 'text'])
    .execute();
}
