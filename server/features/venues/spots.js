import { metresBetween, offsetBy } from '@hopward/common/distance';
import { fold } from '@hopward/common/fold';

// Wide enough for rounded coordinates, and narrower than two branches in one mall.
const SAME_SPOT_M = 15;
const CELLS_PER_DEGREE = 500;

const cellOf = (degrees) => Math.floor(degrees * CELLS_PER_DEGREE);

/** Venues by name and cell of a grid, so that a chain of thousands costs no more to look through than one bar. */
export function createSpots() {
  const cells = new Map();
  return {
    add(venue) {
      const key = `${cellOf(venue.lat)} ${cellOf(venue.lng)} ${fold(venue.name)}`;
      if (!cells.get(key)?.push(venue)) cells.set(key, [venue]);
    },

    /** The nearest venue of the same name at the same spot, if there is one that `isFree`. */
    find(venue, isFree = () => true) {
      const name = fold(venue.name);
      const corners = [-SAME_SPOT_M, SAME_SPOT_M].map((metres) => offsetBy(venue, metres, metres));
      const [rows, columns] = ['lat', 'lng'].map((axis) => [...new Set(corners.map((corner) => cellOf(corner[axis])))]);
      return rows
        .flatMap((row) => columns.flatMap((column) => cells.get(`${row} ${column} ${name}`) ?? []))
        .filter((other) => isFree(other) && metresBetween(venue, other) <= SAME_SPOT_M)
        .sort((a, b) => metresBetween(venue, a) - metresBetween(venue, b))[0];
    },
  };
}
