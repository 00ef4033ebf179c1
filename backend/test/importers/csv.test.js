import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { importingApi, lines } from '../support/imports.js';

const HEADER = 'name,cuisine,address,city,state,zip,lat,lng';
const ROWS = [
  ['Café Zèbre', 'French', '12 Sample St', 'Boston', 'MA', '02134', '42.3554', '-71.1321'],
  ['Jalapeño’s', 'Mexican', '5 Example Ave', 'Boston', 'MA', '02134', '42.35', '-71.13'],
];
const EXPECTED = [
  ['Café Zèbre', 'French', '12 Sample St, Boston, MA 02134', 42.3554, -71.1321],
  ['Jalapeño’s', 'Mexican', '5 Example Ave, Boston, MA 02134', 42.35, -71.13],
];

const CLEAN = lines(HEADER, ...ROWS);
const withPositions = (columns, ...positions) =>
  lines(
    HEADER.replace('lat,lng', columns),
    ...ROWS.map((row, index) => [...row.slice(0, 6), positions[index]]),
  );

const SAVED_AS = {
  'a clean file': CLEAN,
  'semicolons with decimal commas': CLEAN.replaceAll(',', ';').replaceAll('.', ','),
  'quoted decimal commas': CLEAN.replace(/(-?\d+)\.(\d+)/g, '"$1,$2"'),
  'tabs in UTF-16': Buffer.from(`\ufeff${CLEAN.replaceAll(',', '\t')}`, 'utf16le'),
  'a byte-order mark': `\ufeff${CLEAN}`,
  'Windows-1252 with CRLF': Buffer.from(
    CLEAN.replace('’', '\x92').replaceAll('\n', '\r\n'),
    'latin1',
  ),
  'decomposed accents': CLEAN.normalize('NFD'),
  'other headers': lines(
    'Business Name, CUISINE ,Street_Address,City,State,Postal Code,Latitude (°),LONG',
    ...ROWS,
  ),
  'empty rows': lines('', HEADER, ',,,,,,,', ROWS[0], '', '  ', ROWS[1], ',,,,,,,'),
  'a title above the header': lines('"Restaurants, by name"', 'Name', '', HEADER, ...ROWS),
  "Excel's sep line": `sep=;\n${CLEAN.replaceAll(',', ';')}`,
  'the header again on each page': lines(HEADER, ROWS[0], HEADER, ROWS[1]),
  'ZIP codes as numbers': CLEAN.replace('02134', '2134').replace('02134', '2134.0'),
  'hemispheres and minutes': withPositions(
    'lat,lng',
    '42.3554° N,71.1321 W',
    '42°21′N,71° 7′ 48″ W',
  ),
  'other minus signs': withPositions('lat,lng', '42.3554,−71.1321', '４２.35,(71.13)'),
  'one column for the position': withPositions(
    'location',
    '"(42.3554, -71.1321)"',
    'POINT (-71.13 42.35)',
  ),
};

describe('a CSV gives the same listings with', () => {
  for (const [way, content] of Object.entries(SAVED_AS)) {
    test(way, async (t) => {
      const api = await importingApi(t);
      assert.deepEqual((await api.importRestaurants(content)).skips, []);
      const round = (degrees) => Number(degrees.toFixed(8));
      const listings = (await api.listings()).map((r) => [
        r.name,
        r.cuisine,
        r.address,
        round(r.lat),
        round(r.lng),
      ]);
      assert.deepEqual(listings, EXPECTED);
    });
  }
});

test('padded cells, empty cells between tabs and quotes inside a name are read', async (t) => {
  const api = await importingApi(t);
  await api.importRestaurants(lines('id\tcuisine\tname\tlat\tlng', '\t\t"Big" Joe\t42.35\t-71.13'));
  await api.importRestaurants(lines('name , lat , lng', ' "JOSÉ’S, Too" , "42.36" , -71.13 '));
  assert.deepEqual(
    (await api.listings()).map(({ name }) => name),
    ['"Big" Joe', 'JOSÉ’S, Too'],
  );
});

test('NaN is an empty cell, but Nan is a name', async (t) => {
  const api = await importingApi(t);
  const { skips } = await api.importRestaurants(
    lines('name,lat,lng', 'Nan,42.35,-71.13', 'NAN,42.36,-71.13', 'NaN,42.37,-71.13'),
  );
  assert.deepEqual(skips, [[4, 'it has no name']]);
});

test('an accent after thousands of plain rows is read in either encoding', async (t) => {
  const api = await importingApi(t);
  const text = lines(
    'name,lat,lng',
    ...Array(3000).fill(`${'Plain '.repeat(15)},42.35,-71.13`),
    'Café,42.36,-71.13',
  );
  await api.importRestaurants(Buffer.from(text, 'latin1'));
  await api.importRestaurants(Buffer.from(text, 'utf8'));
  const [first, ...others] = await api.listings();
  assert.deepEqual([first.name, others.length], ['Café', 1]);
});

test('--encoding names an encoding that cannot be told from the bytes', async (t) => {
  const api = await importingApi(t);
  const file = Buffer.from(lines('name,lat,lng', '\xa3\xf3d\x9f,51.76,19.46'), 'latin1');
  await api.importRestaurants(file, { encoding: 'windows-1250' });
  const [{ name, currency }] = await api.listings();
  assert.deepEqual([name, currency], ['Łódź', 'PLN']);
  await assert.rejects(api.importRestaurants(file, { encoding: 'klingon' }), /not recognized/);
});

test('each row that cannot be used is skipped, with its line and cause', async (t) => {
  const api = await importingApi(t);
  const cases = [
    [',42.1,-71.1', /no name/],
    ['A,,', /no coordinates/],
    ['A,0,0', /no coordinates/],
    ['A,42.1,n/a', /no longitude/],
    ['A,about 42,-71.1', /latitude "about 42" is not a number/],
    ['A,42.355.4,-71.1', /not a number/],
    ['A,423554,-711321', /out of range/],
    ['A,-71.13,42.35', /look swapped/],
    ['A,42,35,-71,13', /5 values and the header has 3/],
    [`${'A'.repeat(121)},42.1,-71.1`, /longer than 120/],
    ['\x1b[31mA,42.1,-71.1', /^the name " \[31mA" has control characters$/],
    ['CafÃ©,42.1,-71.1', /garbled/],
    ['Å‚Ã³dÅº,42.1,-71.1', /garbled/],
    ['"A,42.1,-71.1\n"B",42.2,-71.1', /quote in it is not closed/],
  ];
  const good = ['"Two\r\nLines",42.35,-71.13', '', 'Other,42.36,-71.13'];
  const file = lines('\ufeffTitle', 'name,lat,lng', ...good, ...cases.map(([row]) => row));
  const { added, skips } = await api.importRestaurants(file);

  assert.equal(added, 2);
  assert.deepEqual(
    skips.map(([line]) => line),
    cases.map((_, index) => 7 + index),
  );
  cases.forEach(([, cause], index) => assert.match(skips[index][1], cause));
});

describe('a file is refused whole, naming the cause, with', () => {
  const rowsAt = (lat, lng) => [1, 2, 3].map((n) => `Place ${n},${lat}${n},${lng}${n}`);
  for (const [fault, content, message] of [
    [
      'a missing column',
      lines('name,lat', 'A,42'),
      /Missing column: longitude\. The header has "name", "lat"/,
    ],
    ['no header', lines(...ROWS), /no header row.*name, latitude, longitude/],
    ['a column twice', lines('name,lat,lng,Lat', 'A,1,2,3'), /Two columns are called "lat"/],
    [
      'San Francisco swapped',
      lines('name,lng,lat', ...rowsAt(37.78, -122.41)),
      /longitude look swapped in 3 of 3/,
    ],
    [
      'Philadelphia swapped',
      lines('name,lng,lat', ...rowsAt(39.95, -75.16)),
      /longitude look swapped in 3 of 3/,
    ],
    [
      'Madrid swapped',
      lines('name,lng,lat', ...rowsAt(40.41, -3.71)),
      /longitude look swapped in 3 of 3/,
    ],
    [
      'name and address swapped',
      lines(
        'address,lat,lng,name',
        ...rowsAt(39.95, -75.16).map((row) => `${row.replace(/ \d/, '')},1 Main St`),
      ),
      /name and address look swapped/,
    ],
    [
      'an unclosed quote',
      lines('name,lat,lng', 'A,42.3,-71.1', '"B,42.4,-71.1', 'C,42.5,-71.1'),
      /quote in row 3 is never closed/,
    ],
    [
      'no usable row',
      lines('name,lat,lng', 'A,,'),
      /No row could be imported.*Line 2: it has no coordinates/,
    ],
    ['nothing in it', '', /is empty/],
    ['a workbook', 'PK\x03\x04\0\0', /Save it as CSV/],
    ['XML', '<?xml version="1.0"?><osm/>', /Export it as GeoJSON/],
  ]) {
    test(fault, async (t) => {
      const api = await importingApi(t);
      await assert.rejects(api.importRestaurants(content), message);
      assert.deepEqual(await api.listings(), []);
    });
  }
});
