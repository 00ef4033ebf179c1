import { SEARCH } from '@fee-guide/rules';

export const NO_FILTERS = {
  shields: [],
  noServiceCharge: false,
  noCardSurcharge: false,
  openNow: false,
};

export const DEFAULT_CRITERIA = {
  sort: 'distance',
  radiusKm: SEARCH.defaultRadiusKm,
  ...NO_FILTERS,
};

/** The filters that have no chip of their own on the screen. */
export const countSheetFilters = ({ shields, noServiceCharge, noCardSurcharge }) =>
  [shields.length > 0, noServiceCharge, noCardSurcharge].filter(Boolean).length;

export const hasFilters = (criteria) => criteria.openNow || countSheetFilters(criteria) > 0;

export const widerRadius = (radiusKm) => SEARCH.radiiKm.find((km) => km > radiusKm);
