import { streetAddressOf } from '../gazetteer/addresses.js';
import { ADDRESS_COLUMNS, withoutZeroDecimals } from './columns.js';
import { readPosition } from './positions.js';
import { quoted, RowProblem } from './problems.js';
import { textField } from './text.js';

const OPENADDRESSES_CREDIT =
  'OpenAddresses (openaddresses.io) and the authorities that it draws on';

const ZIP_COUNTRIES = ['US', 'PR', 'VI'];

const readHouse = textField('number', 20);
const readStreet = textField('street', 100);
const readTown = textField('city', 100);
const readPostcode = textField('postcode', 20);

/** A spreadsheet takes a ZIP code for a number: 02134 comes back as 2134, 2,134 or 2134.0. */
export function postcodeOf(fields, country) {
  const postcode = readPostcode(fields.postcode).replace(/^'/, '');
  const digits = /^(\d{0,2})[ ,.']?(\d{3})(?:[.,]00?)?$/.exec(postcode)?.slice(1);
  return digits && ZIP_COUNTRIES.includes(country) ? digits.join('').padStart(5, '0') : postcode;
}

export const addressImporter = {
  subject: 'Street addresses',
  columns: ADDRESS_COLUMNS,
  counted: 'point',

  read(fields, { gazetteer, credit }) {
    const house = readHouse(withoutZeroDecimals(fields.house));
    const street = readStreet(fields.street);
    const address = streetAddressOf(house, street);
    if (!address.house) throw new RowProblem('it has no house number');
    if (!address.streetKey) throw new RowProblem('it has no street');
    if (!/\d/.test(house) || (/^\d+$/.test(street) && /\p{L}{3}/u.test(house))) {
      throw new RowProblem(
        `${quoted(house)} is not a house number; are number and street swapped?`,
      );
    }

    const { lat, lng, country, doubt } = readPosition(fields, gazetteer);
    const point = {
      address,
      streetLine: `${house} ${street}`,
      town: readTown(fields.town),
      postcode: postcodeOf(fields, country),
      lat,
      lng,
    };
    return { point, credit: credit ?? OPENADDRESSES_CREDIT, doubt };
  },
};
