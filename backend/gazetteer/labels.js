import { COUNTRIES_WITH_STATES } from './areaNames.js';

const countryNames = new Intl.DisplayNames('en', { type: 'region' });

export const joined = (parts, separator) => parts.filter(Boolean).join(separator);

/** "Columbia, Missouri, United States" */
export function townLabel({ name, regionName, country }) {
  const repeatsName = regionName?.includes(name) && !COUNTRIES_WITH_STATES.includes(country);
  return joined([name, !repeatsName && regionName, countryNames.of(country)], ', ');
}

/** "20 West 26 Street, New York, NY 10010", or without a street "New York, NY 10010". */
export function postalLabel({ street, town, region, country, postcode }) {
  const ending = COUNTRIES_WITH_STATES.includes(country)
    ? [town, joined([region, postcode], ' ')]
    : [joined([postcode, town], ' '), countryNames.of(country)];
  return joined([street, ...ending], ', ');
}
