/** Every kind of fee, in the order it is shown. `field` is its name in a report. */
export const FEE_TYPES = [
  { type: 'service_charge', mode: 'percent', field: 'serviceChargePct', scored: true },
  { type: 'card_surcharge', mode: 'percent', field: 'cardSurchargePct', scored: true },
  { type: 'tip_prompt_low', mode: 'percent', field: 'tipLowPct', scored: true },
  { type: 'tip_prompt_high', mode: 'percent', field: 'tipHighPct', scored: false },
  { type: 'other', mode: 'flat', field: 'otherAmount', scored: true },
  { type: 'large_party_gratuity', mode: 'percent', field: 'largePartyPct', scored: false },
  { type: 'corkage', mode: 'flat', field: 'corkageAmount', scored: false },
];

/** The scored types that go on the bill; a tip preset does not. */
export const CHARGE_TYPES = ['service_charge', 'card_surcharge', 'other'];

export const SERVICE_KINDS = ['service', 'kitchen', 'health', 'gratuity', 'other'];

export const SERVICE_DETAILS = ['serviceKind', 'replacesTip', 'removable'];
