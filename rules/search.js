export const SEARCH = {
  radiiKm: [1, 5, 10, 25],
  defaultRadiusKm: 5,
  sorts: ['distance', 'score', 'name'],
};
