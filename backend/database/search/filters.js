import { foldText } from '@fee-guide/rules';
import { sql } from 'kysely';
import { hourBitAt, TRAITS } from './keys.js';

// Written with <>, which PostgreSQL expects most rows to pass. It then walks an index in order
// and stops at the end of the page, where with = it would gather every row and sort.
const hasAnyBit = (column, bits) => sql`(${sql.ref(column)} & ${bits}) <> 0`;

const hasAnyTrait = (names) =>
  hasAnyBit(
    'traits',
    names.reduce((bits, name) => bits | TRAITS[name], 0),
  );

function containsText(folded) {
  const pattern = `%${folded.replace(/[!%_]/g, '!$&')}%`;
  return sql`("nameKey" like ${pattern} escape '!' or "cuisineKey" like ${pattern} escape '!')`;
}

function openDuringHourOf(clock) {
  const { column, bit } = hourBitAt(clock);
  return hasAnyBit(column, bit);
}

/** A search's filters as SQL conditions. `openAt` is only tested to the hour. */
export function filterConditions({ q, shields, noServiceCharge, noCardSurcharge, openAt }) {
  const text = foldText(q ?? '');
  return [
    sql`listed <> 0`,
    shields && hasAnyTrait(shields),
    noServiceCharge && hasAnyTrait(['noServiceCharge']),
    noCardSurcharge && hasAnyTrait(['noCardSurcharge']),
    openAt && openDuringHourOf(openAt),
    text && containsText(text),
  ].filter(Boolean);
}
