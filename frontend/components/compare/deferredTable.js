// On a phone the table is part of the one bundle, so there is nothing to fetch.
export { default as CompareTable } from './CompareTable';

export function usePrefetchedTable() {}
