// The MapLibre style of the streets under the pins, for the app and the console.
// It names no `glyphs`, so the device's own fonts draw the labels and nothing is fetched for them.
import { TILE_LAYER, TILE_ZOOMS } from './streets.js';

export const LABEL_FONT = ['sans-serif'];

const kindIs = (...kinds) => ['in', ['get', 'kind'], ['literal', kinds]];
const byZoom = (...stops) => ['interpolate', ['exponential', 1.5], ['zoom'], ...stops];

// Each road's colour, and its width at zooms 10, 14 and 18.
const ROADS = {
  path: ['street', 0, 0.5, 4],
  street: ['street', 0, 1.6, 13],
  road: ['avenue', 0.3, 2.8, 18],
  avenue: ['avenue', 0.7, 4, 24],
  highway: ['highway', 1.2, 5, 26],
};

function streetLayers(colours, name) {
  const layer = (id, type, kinds, rest) => ({
    id,
    type,
    source: 'streets',
    'source-layer': TILE_LAYER,
    filter: kindIs(...kinds),
    ...rest,
  });
  const line = (id, kind, paint, minzoom = 0) =>
    layer(id, 'line', [kind], { minzoom, paint, layout: { 'line-cap': 'round', 'line-join': 'round' } });
  const label = (kinds, minzoom, colour, layout) =>
    layer(`${kinds[0]} names`, 'symbol', kinds, {
      minzoom,
      layout: { 'text-field': name, 'text-font': LABEL_FONT, 'text-size': 12, 'text-max-width': 8, ...layout },
      paint: { 'text-color': colour, 'text-halo-color': colours.land, 'text-halo-width': 1.4 },
    });
  const alongLines = { 'symbol-placement': 'line', 'symbol-spacing': 320, 'text-padding': 12 };
  const roads = Object.entries(ROADS);

  return [
    layer('park', 'fill', ['park'], { paint: { 'fill-color': colours.park } }),
    line('stream', 'stream', { 'line-color': colours.water, 'line-width': byZoom(11, 0.4, 18, 10) }),
    line('river', 'river', { 'line-color': colours.water, 'line-width': byZoom(9, 0.6, 18, 28) }),
    layer('water', 'fill', ['water'], { paint: { 'fill-color': colours.water } }),
    ...roads.map(([kind, [, far, mid, near]]) =>
      line(`${kind} casing`, kind, {
        'line-color': colours.casing,
        'line-width': byZoom(10, far * 2, 14, mid + 1.2, 18, near + 2),
      }),
    ),
    ...roads.map(([kind, [colour, far, mid, near]]) =>
      line(kind, kind, { 'line-color': colours[colour], 'line-width': byZoom(10, far, 14, mid, 18, near) }),
    ),
    line(
      'rail',
      'rail',
      { 'line-color': colours.rail, 'line-width': byZoom(11, 0.6, 18, 2.4), 'line-opacity': 0.7 },
      11,
    ),
    layer('station', 'circle', ['station'], {
      minzoom: 12,
      paint: {
        'circle-radius': byZoom(12, 1.5, 17, 5),
        'circle-color': colours.land,
        'circle-stroke-color': colours.station,
        'circle-stroke-width': byZoom(12, 1, 17, 2.5),
      },
    }),
    label(['street', 'path'], 14.5, colours.label, alongLines),
    label(['highway', 'avenue', 'road'], 13, colours.label, alongLines),
    label(['river', 'stream'], 13, colours.waterLabel, alongLines),
    label(['park'], 14, colours.parkLabel),
    label(['station'], 13, colours.station, { 'text-anchor': 'top', 'text-offset': [0, 0.6], 'text-padding': 6 }),
  ];
}

/** `files` is what `GET /streets` lists. */
export function streetStyle({ palette, language, apiUrl, files }) {
  const land = { id: 'land', type: 'background', paint: { 'background-color': palette.map.land } };
  if (files.length === 0) return { version: 8, sources: {}, layers: [land] };
  const streets = {
    type: 'vector',
    tiles: [`${apiUrl}/streets/{z}/{x}/{y}.pbf?v=${files.at(-1).id}`],
    minzoom: TILE_ZOOMS.min,
    maxzoom: TILE_ZOOMS.max,
  };
  const name = language === 'en' ? ['coalesce', ['get', 'nameEn'], ['get', 'name']] : ['get', 'name'];
  return { version: 8, sources: { streets }, layers: [land, ...streetLayers(palette.map, name)] };
}

/** The files that have streets within `[west, south, east, north]`. */
export const filesWithin = (files, [west, south, east, north]) =>
  files.filter(({ bounds }) => bounds[0] <= east && bounds[2] >= west && bounds[1] <= north && bounds[3] >= south);

export const creditOf = (files) => [...new Set(files.map((file) => file.credit))].join(' · ');
