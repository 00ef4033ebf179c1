import { foldText } from '@fee-guide/rules';

const LONGEST_HEADER = 100;

// Names are listed best first, as `headerKey` writes them.
const PLACE_NAMES = {
  house: ['housenumber', 'streetnumber', 'number', 'building'],
  street: ['street', 'streetname'],
  town: ['city', 'town', 'locality'],
  postcode: ['postcode', 'postalcode', 'zip', 'zipcode'],
  lat: ['latitude', 'lat', 'y'],
  lng: ['longitude', 'lng', 'lon', 'long', 'x'],
};

const POSITION_NEEDS = { latitude: ['lat', 'position'], longitude: ['lng', 'position'] };

/** `names` maps each field to its headers. `needs` maps what must be there to the fields that do. */
export const RESTAURANT_COLUMNS = {
  names: {
    name: ['name', 'dbaname', 'dba', 'restaurant', 'business', 'title'],
    id: ['placeid', 'osmid', 'id', 'camis'],
    cuisine: ['cuisine', 'cuisinedescription', 'cuisinetype', 'cuisines', 'category'],
    address: ['address', 'streetaddress', 'fulladdress', 'full', 'address1', 'addressline1'],
    ...PLACE_NAMES,
    region: ['state', 'province', 'region'],
    country: ['countrycode', 'country'],
    position: ['coordinates', 'latlng', 'latlon', 'latlong', 'geometry', 'wkt', 'location'],
    hours: ['openinghours', 'hours'],
    amenity: ['amenity'],
  },
  needs: { name: ['name'], ...POSITION_NEEDS },
};

export const ADDRESS_COLUMNS = {
  names: PLACE_NAMES,
  needs: { number: ['house'], street: ['street'], ...POSITION_NEEDS },
};

/** "Business Name", "business_name" and "NAME *" are all `name`; "addr:street" is `street`. */
export const headerKey = (header) =>
  foldText(header.slice(0, LONGEST_HEADER))
    .replace(/\(.*\)|\[.*\]/g, '')
    .replace(/^addr:/, '')
    .replace(/[^a-z0-9]/g, '')
    .replace(/^(business|restaurant|facility|establishment)(?=.)/, '');

/** Each field that the headers' keys name, with its index among them. */
export function findFields(keys, { names }) {
  return Object.entries(names).flatMap(([field, spellings]) => {
    const spelling = spellings.find((name) => keys.includes(name));
    return spelling ? [[field, keys.indexOf(spelling)]] : [];
  });
}

// What databases and spreadsheets write for "nothing". Nan and NAN are restaurants.
const NO_VALUE = /^(null|n\/a|#n\/a|none|\\n|-+)$/i;
const NOT_A_NUMBER = ['NaN', 'nan'];

/** A spreadsheet may have written a whole number as 19.0. */
export const withoutZeroDecimals = (text = '') => text.replace(/^(\d+)[.,]0+$/, '$1');

/** A cell as one clean line, without the ="…" that keeps a spreadsheet from changing it. */
export function cleanCell(cell) {
  const text = cell
    .replace(/[\0\u00ad\u200b\ufeff]/g, '')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/^="(.*)"$/, '$1')
    .normalize('NFC');
  return NO_VALUE.test(text) || NOT_A_NUMBER.includes(text) ? '' : text;
}
