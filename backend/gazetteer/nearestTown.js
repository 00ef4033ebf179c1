import { unitVector } from '../database/search/area.js';

// Lengths are chords of the unit sphere, where 0.001 is about 6 km.
const CUBE_SIDE = 0.0005;
const CUBE_DIAGONAL = CUBE_SIDE * Math.sqrt(3);
const REMEMBERED_CUBES = 4000;

const TOWNS_WITHIN = `
  select towns.*, x0 as x, y0 as y, z0 as z from town_space cross join towns using (id)
  where x1 >= @x - @reach and x0 <= @x + @reach
    and y1 >= @y - @reach and y0 <= @y + @reach
    and z1 >= @z - @reach and z0 <= @z + @reach`;

const chord = (a, b) => Math.sqrt((a.x - b.x) ** 2 + (a.y - b.y) ** 2 + (a.z - b.z) ** 2);

const closestTo = (point, towns) =>
  towns.reduce((best, town) => (chord(point, town) < chord(point, best) ? town : best));

/**
 * Makes `nearestTown({ lat, lng })`. An import asks for a million points in a few cities, so the
 * towns that can be nearest to any point of a small cube of space are read once for that cube.
 */
export function nearestTownFinder(db) {
  const townsWithin = db.prepare(TOWNS_WITHIN);
  const candidatesByCube = new Map();

  function candidatesFor(centre) {
    // No two points are more than 2 apart.
    for (let reach = 2 * CUBE_DIAGONAL; reach < 4; reach *= 1.5) {
      const towns = townsWithin.all({ ...centre, reach });
      if (towns.length === 0) continue;
      const enough = chord(centre, closestTo(centre, towns)) + CUBE_DIAGONAL;
      if (enough <= reach) return towns.filter((town) => chord(centre, town) <= enough);
    }
    throw new RangeError('A position needs a latitude and a longitude.');
  }

  return (position) => {
    const point = unitVector(position);
    const [x, y, z] = [point.x, point.y, point.z].map((value) => Math.round(value / CUBE_SIDE));
    const cube = `${x} ${y} ${z}`;
    if (!candidatesByCube.has(cube)) {
      if (candidatesByCube.size >= REMEMBERED_CUBES) candidatesByCube.clear();
      candidatesByCube.set(
        cube,
        candidatesFor({ x: x * CUBE_SIDE, y: y * CUBE_SIDE, z: z * CUBE_SIDE }),
      );
    }
    return closestTo(point, candidatesByCube.get(cube));
  };
}
