import { foldText, SHIELDS } from '@fee-guide/rules';
import { hourAt, TRAITS } from './keys.js';

/** Every restaurant has a shield's bit, so this passes them all. */
const ANY_TRAIT = -1;

// Bits are tested with <>, which PostgreSQL expects most rows to pass. It then walks an index in
// order and stops at the end of the page, where with = it would gather every row and sort.
// The lower bound follows from the bits, but an index can test it without unpacking the entry.
const HAS_TRAITS = `listed <> 0 and traits >= @leastTraits and (traits & @shields) <> 0
  and (traits & @serviceCharge) <> 0 and (traits & @cardSurcharge) <> 0`;

const OPEN_THAT_HOUR = `(@hourBit & case cast(@weekday as integer)
  when 0 then open0 when 1 then open1 when 2 then open2 when 3 then open3
  when 4 then open4 when 5 then open5 else open6 end) <> 0`;

const HAS_TEXT = `("nameKey" like @pattern escape '!' or "cuisineKey" like @pattern escape '!')`;

export const filtersByScore = ({ shields, noServiceCharge, noCardSurcharge }) =>
  Boolean(shields || noServiceCharge || noCardSurcharge);

/** A search's filters as a `condition` and its `values`. `openAt` is only tested to the hour. */
export function filterOf({ q, shields, noServiceCharge, noCardSurcharge, openAt }) {
  const text = foldText(q ?? '');
  const shieldBits = (shields ?? SHIELDS).map((shield) => TRAITS[shield]);
  const serviceBit = noServiceCharge ? TRAITS.noServiceCharge : 0;
  const cardBit = noCardSurcharge ? TRAITS.noCardSurcharge : 0;
  return {
    condition: [HAS_TRAITS, openAt && OPEN_THAT_HOUR, text && HAS_TEXT]
      .filter(Boolean)
      .join(' and '),
    values: {
      leastTraits: Math.min(...shieldBits) + serviceBit + cardBit,
      shields: shieldBits.reduce((all, bit) => all | bit),
      serviceCharge: serviceBit || ANY_TRAIT,
      cardSurcharge: cardBit || ANY_TRAIT,
      pattern: `%${text.replace(/[!%_]/g, '!$&')}%`,
      ...(openAt && hourAt(openAt)),
    },
  };
}
