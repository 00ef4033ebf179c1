export const SORTS = ['distance', 'score', 'name'];
export const RADII_KM = [1, 5, 10, 25];

export const NO_FILTERS = {
  shields: [],
  noServiceCharge: false,
  noCardSurcharge: false,
  openNow: false,
};

export const DEFAULT_CRITERIA = { sort: 'distance', radiusKm: 5, ...NO_FILTERS };

/** The filters that have no chip of their own on the screen. */
export const countSheetFilters = ({ shields, noServiceCharge, noCardSurcharge }) =>
  [shields.length > 0, noServiceCharge, noCardSurcharge].filter(Boolean).length;

export const hasFilters = (criteria) => criteria.openNow || countSheetFilters(criteria) > 0;

export const widerRadius = (radiusKm) => RADII_KM.find((km) => km > radiusKm);
