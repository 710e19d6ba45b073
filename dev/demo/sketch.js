// A made-up town plan, so that the first run looks like a map. None of it is where the real streets are.
import { offsetBy } from '@hopward/common/distance';
import { STREET_NAMES } from './names.js';

const BLOCK_M = 240;
const BLOCKS = 36;
const QUARTERS = [
  ['', ''],
  ['东', 'East '],
  ['西', 'West '],
  ['南', 'South '],
  ['北', 'North '],
];

const span = (from, to, step = 1) =>
  Array.from({ length: Math.floor((to - from) / step) + 1 }, (_, i) => from + i * step);

const riverAt = (row) => 12 + 3.5 * Math.sin(row / 7) + row / 8;

function nameOf(line, [zhKind, enKind]) {
  const index = line + BLOCKS;
  const [zh, en] = STREET_NAMES[index % STREET_NAMES.length];
  const [zhQuarter, enQuarter] = QUARTERS[Math.floor(index / STREET_NAMES.length) % QUARTERS.length];
  return { name: zh + zhQuarter + zhKind, 'name:en': `${enQuarter}${en} ${enKind}`.trim() };
}

export function createSketch(city, random) {
  /** The grid is turned and bent, as old towns are. */
  const place = (column, row) =>
    offsetBy(
      city,
      BLOCK_M * (column - row * 0.16 + 0.7 * Math.sin(row / 3.1 + column / 9) + 0.22 * Math.sin(column * 2.3)),
      BLOCK_M * (row + column * 0.2 + 0.6 * Math.sin(column / 3.7 - row / 11) + 0.22 * Math.sin(row * 1.9)),
    );
  const points = (cells) => cells.map((cell) => place(...cell)).map(({ lng, lat }) => [lng, lat]);
  const feature = (type, coordinates, properties) => ({ type: 'Feature', properties, geometry: { type, coordinates } });
  const area = (cells, properties) => feature('Polygon', [points([...cells, cells[0]])], properties);
  const onLand = ([column, row]) => Math.abs(column - riverAt(row)) > 1.2;

  function road(line, cellAt, nameIndex) {
    const highway =
      line % 24 === 0 ? 'trunk' : line % 6 === 0 ? 'primary' : line % 3 === 0 ? 'tertiary' : 'residential';
    const isMain = line % 6 === 0;
    const runs = [[]];
    for (const cell of span(-BLOCKS, BLOCKS).map(cellAt)) {
      const inTown = Math.hypot(...cell) < BLOCKS && onLand(cell);
      if ((!isMain && !inTown) || (highway === 'residential' && random.chance(0.16))) runs.push([]);
      if (isMain || inTown) runs.at(-1).push(cell);
    }
    return feature('MultiLineString', runs.filter((run) => run.length > 1).map(points), {
      highway,
      ...nameOf(nameIndex, ['路', 'Rd']),
    });
  }

  function park(index) {
    const [x, y, side] = [random.whole(-26, 4), random.whole(-26, 26), random.whole(1, 2)];
    return area(
      [
        [x, y],
        [x + side, y],
        [x + side, y + 1],
        [x, y + 1],
      ],
      { leisure: 'park', ...nameOf(index, ['公园', 'Park']) },
    );
  }

  function metro(cellAt, firstName) {
    const stops = span(-30, 30, 6).map(cellAt).filter(onLand);
    return [
      feature('LineString', points(span(-30, 30).map(cellAt)), { railway: 'subway' }),
      ...stops.map((cell, i) =>
        feature('Point', points([cell])[0], { railway: 'station', ...nameOf(firstName + i, ['站', '']) }),
      ),
    ];
  }

  const lines = span(-BLOCKS + 1, BLOCKS - 1);
  const bank = (side) => span(-60, 60, 0.5).map((row) => [riverAt(row) + side * 0.8, row]);
  const features = [
    area([...bank(-1), ...bank(1).reverse()], { natural: 'water' }),
    feature('LineString', points(span(-50, 15, 0.5).map((x) => [x, 3.5 + 2 * Math.sin(x / 2.6)])), {
      waterway: 'river',
      name: '麦芽河',
      'name:en': 'Malt Creek',
    }),
    ...span(0, 39).map(park),
    ...lines.map((row) => road(row, (column) => [column, row], row)),
    ...lines.map((column) => road(column, (row) => [column, row], column + 75)),
    ...metro((x) => [x, -3], 0),
    ...metro((y) => [-3, y], 12),
  ];

  /** A door on one of the streets, about so many blocks from the middle of the nightlife. */
  function door(spread) {
    const cell = [random.bell(spread) - 3, Math.round(random.bell(spread)) - 2];
    if (!onLand(cell) || Math.hypot(...cell) > BLOCKS - 3) return door(spread);
    return {
      ...place(cell[0], cell[1] + 0.07),
      address: `${nameOf(cell[1], ['路', '']).name}${Math.round((cell[0] + BLOCKS) * 14)}号`,
    };
  }

  return { geojson: Buffer.from(JSON.stringify({ type: 'FeatureCollection', features })), door };
}
