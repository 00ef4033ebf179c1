import { addressPointRow, insertAddressPoints } from '../database/addressPoints.js';
import { streetAddressOf } from '../gazetteer/addresses.js';
import { ADDRESS_COLUMNS, withoutZeroDecimals } from './columns.js';
import { readPosition } from './positions.js';
import { quoted, RowProblem } from './problems.js';
import { textField } from './text.js';

const OPENADDRESSES_CREDIT =
  'OpenAddresses (openaddresses.io) and the authorities that it draws on';

const readHouse = textField('number', 20);
const readStreet = textField('street', 100);
const readTown = textField('city', 100);
const readPostcode = textField('postcode', 20);

/** A US ZIP code gets back the leading zeros that a spreadsheet dropped. */
export function postcodeOf(fields, country) {
  const postcode = withoutZeroDecimals(readPostcode(fields.postcode).replace(/^'/, ''));
  const isZip = ['US', 'PR', 'VI'].includes(country) && /^\d{3,4}$/.test(postcode);
  return isZip ? postcode.padStart(5, '0') : postcode;
}

export const addressImporter = {
  subject: 'Street addresses',
  columns: ADDRESS_COLUMNS,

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

    const { lat, lng, country, mayBeSwapped } = readPosition(fields, gazetteer);
    const point = addressPointRow({
      address,
      streetLine: `${house} ${street}`,
      town: readTown(fields.town),
      postcode: postcodeOf(fields, country),
      lat,
      lng,
    });
    return {
      point,
      credit: credit ?? OPENADDRESSES_CREDIT,
      doubt: mayBeSwapped && 'latitude and longitude',
    };
  },

  sortKey: ({ point }) => `${point.streetKey} ${point.house}`,

  async write(trx, rows) {
    const added = await insertAddressPoints(
      trx,
      rows.map(({ point }) => point),
    );
    return { added, unchanged: rows.length - added };
  },
};
