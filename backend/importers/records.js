import { randomUUID } from 'node:crypto';
import { addressPointRow, insertAddressPoints } from '../database/addressPoints.js';
import { importedListingRow, nameInCell } from '../database/imports.js';
import { readHours } from './hours.js';
import { mergeListings } from './listingMerge.js';

/** Ids that start alike lie together in the primary key, and so change few of its pages. */
function neighbouringIds() {
  const start = randomUUID().slice(0, 8);
  return () => start + randomUUID().slice(8);
}

/**
 * The two things that a row of a file can give. Each is written in the order of its own indexes.
 * `toRows` runs before a batch's transaction, and `write` inside it, giving the counts.
 */
export const RECORDS = {
  listing: {
    step: 'Writing listings',
    sortKey: nameInCell,
    toRows(listings, instant) {
      const newId = neighbouringIds();
      return listings.map((listing) =>
        importedListingRow(
          { ...listing, id: newId(), hours: readHours(listing.hoursText) },
          instant,
        ),
      );
    },
    write: mergeListings,
  },
  point: {
    step: 'Writing addresses',
    sortKey: ({ address }) => address.streetKey,
    toRows: (points) => points.map(addressPointRow),
    async write(trx, rows) {
      const added = await insertAddressPoints(trx, rows);
      return { added, unchanged: rows.length - added };
    },
  },
};
