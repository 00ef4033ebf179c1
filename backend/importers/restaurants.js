import { LIMITS } from '@fee-guide/rules';
import { findStreetAddress, withoutUnit } from '../gazetteer/addresses.js';
import { joined } from '../gazetteer/labels.js';
import { placeKey } from '../gazetteer/words.js';
import { postcodeOf } from './addresses.js';
import { RESTAURANT_COLUMNS, withoutZeroDecimals } from './columns.js';
import { isOpenStreetMapId } from './listingMerge.js';
import { readPosition } from './positions.js';
import { quoted, RowProblem } from './problems.js';
import { textField } from './text.js';

const OPENSTREETMAP_CREDIT = '© OpenStreetMap contributors, ODbL';

// OpenStreetMap's kinds of place that serve food or drink.
const SERVES_DINERS = /restaurant|cafe|fast.?food|food.?court|ice.?cream|biergarten|\b(bar|pub)\b/i;

const readName = textField('name', LIMITS.name);
const readAddress = textField('address', LIMITS.address);
const readId = textField('id', 200);
const readCopyright = textField('copyright', 300);
const readCuisines = textField('cuisine', 1000);

/** "middle_eastern;pizza" is "Middle Eastern, Pizza". Cuisines that do not fit are left off. */
function cuisineOf(fields) {
  const cuisines = readCuisines(fields.cuisine)
    .replaceAll('_', ' ')
    .replace(/(?<![\p{L}\p{M}'’])\p{Ll}/gu, (letter) => letter.toUpperCase())
    .split(/[;,]/)
    .map((cuisine) => cuisine.trim());
  while (joined(cuisines, ', ').length > LIMITS.cuisine) cuisines.pop();
  return joined(cuisines, ', ');
}

/** The street, then the town, region and postcode, unless the street's column holds them too. */
function fullAddress(street, { town = '', region, postcode }) {
  const afterStreet = street.split(',').slice(1).map(placeKey);
  const isWhole = town && afterStreet.some((part) => part.startsWith(placeKey(town)));
  return isWhole ? street : joined([street, town, joined([region, postcode], ' ')], ', ');
}

function addressPointOf(street, place) {
  const address = findStreetAddress(street);
  if (!address) return null;
  const partWithHouse = street.includes(',') && street.split(',').find(findStreetAddress);
  const streetLine = withoutUnit(partWithHouse || street);
  return { ...place, address, streetLine };
}

function creditOf(placeId, copyright) {
  const isOpenStreetMap = isOpenStreetMapId(placeId) || /openstreetmap/i.test(copyright);
  return isOpenStreetMap ? OPENSTREETMAP_CREDIT : readCopyright(copyright) || null;
}

const statedCountry = ({ country }, gazetteer) =>
  country && gazetteer.areasNamed(placeKey(country)).find(({ region }) => !region)?.country;

function read(fields, { gazetteer, credit }) {
  const name = readName(fields.name);
  if (!name) throw new RowProblem('it has no name');
  if (fields.amenity && !SERVES_DINERS.test(fields.amenity)) {
    throw new RowProblem(`it is not a restaurant, but ${quoted(fields.amenity)}`);
  }
  const { lat, lng, country, doubt } = readPosition(fields, gazetteer);

  const street =
    fields.address || (fields.street ? joined([fields.house, fields.street], ' ') : '');
  const [town, postcode] = [fields.town ?? '', postcodeOf(fields, country)];
  const address = readAddress(fullAddress(street, { ...fields, postcode }));
  const point = addressPointOf(street, { town: readAddress(town), postcode, lat, lng });
  const nameIsAddress = street && !point && findStreetAddress(name)?.streetType;
  const placeId = readId(withoutZeroDecimals(fields.id)) || null;

  const listing = {
    name,
    cuisine: cuisineOf(fields),
    address,
    lat,
    lng,
    currency: gazetteer.currencyAt({
      lat,
      lng,
      country: statedCountry(fields, gazetteer) || country,
    }),
    hoursText: fields.hours,
    placeId,
    credit: credit ?? creditOf(placeId, fields.copyright),
  };
  return {
    listing,
    point,
    credit: listing.credit,
    doubt: doubt || (nameIsAddress && 'name and address'),
  };
}

export const restaurantImporter = {
  subject: 'Restaurant listings',
  columns: RESTAURANT_COLUMNS,
  counted: 'listing',
  read,
};
