import { mkdirSync, renameSync, rmSync } from 'node:fs';
import { dirname } from 'node:path';
import Database from 'better-sqlite3';
import { COUNTRIES_WITH_STATES, COUNTRY_LANGUAGES, OTHER_COUNTRY_NAMES } from './areaNames.js';
import { GAZETTEER_FILE } from './index.js';
import { readPostcodes, readRegions, readTowns } from './sources.js';
import { unitVector } from '../database/search/area.js';
import { placeKey, wordsOf } from './words.js';

const SCHEMA = `
  create table towns (id integer primary key, name, country, region, population, lat, lng);
  create table town_names (key, townId, isAlias, primary key (key, townId)) without rowid;
  create virtual table town_space using rtree (id, x0, x1, y0, y1, z0, z1);
  create table regions (country, region, name, primary key (country, region)) without rowid;
  create table area_names (key, country, region, primary key (key, country, region)) without rowid;
  create table postcodes (code primary key, town, country, region, lat, lng) without rowid;
`;

// The other names of smaller towns are mostly forgotten ones, which would match by accident.
const POPULATION_FOR_ALIASES = 15_000;
const POPULATION_FOR_INITIALS = 400_000;

/** München, Roma and NYC, but not GeoNames' airport codes or lower-case machine spellings. */
function aliasesOf({ name, otherNames, population }) {
  if (population < POPULATION_FOR_ALIASES) return [];
  const initials = wordsOf(name)
    .map((word) => word[0])
    .join('')
    .toUpperCase();
  return otherNames.filter((alias) =>
    /^[A-Z.]{1,5}$/.test(alias)
      ? alias === initials && population >= POPULATION_FOR_INITIALS
      : !/^[a-z]/.test(alias),
  );
}

function countryNames(country, translators) {
  const translated = translators.map((names) => names.of(country));
  return [country, ...translated, ...(OTHER_COUNTRY_NAMES[country] ?? [])];
}

function inserter(db, table) {
  const slots = db.pragma(`table_info(${table})`).map(() => '?');
  const statement = db.prepare(`insert or ignore into ${table} values (${slots.join()})`);
  return (...values) => statement.run(values).lastInsertRowid;
}

function addTowns(db, postcodes) {
  const insertTown = inserter(db, 'towns');
  const insertName = inserter(db, 'town_names');
  const insertPoint = inserter(db, 'town_space');
  const named = new Set();
  const nameInRegion = ({ country, region }, name) => `${country} ${region} ${placeKey(name)}`;

  function add(town, names, aliases) {
    const { country, region, population, lat, lng } = town;
    const id = insertTown(null, names[0], country, region, population, lat, lng);
    for (const name of names) insertName(placeKey(name), id, 0);
    for (const alias of aliases) insertName(placeKey(alias), id, 1);
    for (const name of [...names, ...aliases]) named.add(nameInRegion(town, name));
    const { x, y, z } = unitVector(town);
    insertPoint(id, x, x, y, y, z, z);
  }

  for (const town of readTowns()) add(town, [town.name, town.asciiName], aliasesOf(town));
  // Many US addresses name a post office's town that is too small for GeoNames.
  for (const postcode of postcodes) {
    if (postcode.country === 'US' && !named.has(nameInRegion(postcode, postcode.town))) {
      add({ ...postcode, population: 0 }, [postcode.town], []);
    }
  }
}

function addAreas(db, regions) {
  const insertRegion = inserter(db, 'regions');
  const insertName = inserter(db, 'area_names');
  for (const { country, region, name } of regions) {
    insertRegion(country, region, name);
    insertName(placeKey(name), country, region);
    if (COUNTRIES_WITH_STATES.includes(country)) insertName(placeKey(region), country, region);
  }
  const translators = COUNTRY_LANGUAGES.map(
    (language) => new Intl.DisplayNames(language, { type: 'region' }),
  );
  for (const country of db.prepare('select distinct country from towns').pluck().all()) {
    for (const name of countryNames(country, translators)) insertName(placeKey(name), country, '');
  }
}

function addPostcodes(db, postcodes) {
  const insert = inserter(db, 'postcodes');
  for (const { code, town, country, region, lat, lng } of postcodes) {
    insert(code, town, country, region, lat, lng);
  }
}

/** Compiles the data packages into one file, which appears only once it is whole. */
function buildGazetteer(file) {
  const draft = `${file}.${process.pid}`;
  mkdirSync(dirname(file), { recursive: true });
  const db = new Database(draft);
  try {
    const regions = readRegions();
    const postcodes = readPostcodes(regions);
    db.exec(SCHEMA);
    db.transaction(() => {
      addTowns(db, postcodes);
      addAreas(db, regions);
      addPostcodes(db, postcodes);
    })();
    db.exec('vacuum').close();
    renameSync(draft, file);
  } finally {
    rmSync(draft, { force: true });
  }
}

buildGazetteer(GAZETTEER_FILE);
