import { offsetBy } from '@hopward/common/distance';
import { filesWithin, LABEL_FONT, streetStyle } from '@hopward/common/streetStyle';
import { MAX_ZOOM } from './createMap';

const GUIDE_RINGS_KM = [0.25, 0.5, 1, 2, 5, 10, 20];

const collection = (features) => ({ type: 'FeatureCollection', features });

function ring(origin, km, units, isLimit) {
  const coordinates = Array.from({ length: 121 }, (_, i) => {
    const { lat, lng } = offsetBy(
      origin,
      km * 1000 * Math.sin((i * Math.PI) / 60),
      km * 1000 * Math.cos((i * Math.PI) / 60),
    );
    return [lng, lat];
  });
  const label = km < 1 ? `${km * 1000} ${units.m}` : `${km} ${units.km}`;
  return [
    { type: 'Feature', properties: { isLimit }, geometry: { type: 'LineString', coordinates } },
    { type: 'Feature', properties: { label, km }, geometry: { type: 'Point', coordinates: coordinates[0] } },
  ];
}

/** The streets, the radius ring and the venues' names. The pins themselves are buttons: see useMarkers.js. */
export function mapStyle({ origin, radius, units, pins, ...streets }) {
  const { palette, language, files } = streets;
  const { sources, layers } = streetStyle(streets);
  const hasStreets = filesWithin(files, [origin.lng, origin.lat, origin.lng, origin.lat]).length > 0;
  // With no streets to judge distance by, rings do that job.
  const guides = hasStreets ? [] : GUIDE_RINGS_KM.filter((km) => km < radius);
  const halo = { 'text-halo-color': palette.map.land, 'text-halo-width': 1.6 };

  return {
    version: 8,
    sources: {
      ...sources,
      rings: {
        type: 'geojson',
        data: collection([...guides, radius].flatMap((km) => ring(origin, km, units, km === radius))),
      },
      venues: {
        type: 'geojson',
        data: collection(pins),
        maxzoom: MAX_ZOOM + 1,
        cluster: true,
        clusterRadius: 40,
        clusterMaxZoom: MAX_ZOOM,
        clusterProperties: { closed: ['+', ['case', ['==', ['get', 'state'], 'closed'], 1, 0]] },
      },
    },
    layers: [
      ...layers,
      {
        id: 'rings',
        type: 'line',
        source: 'rings',
        filter: ['has', 'isLimit'],
        paint: {
          'line-color': ['case', ['get', 'isLimit'], palette.amber, palette.outline],
          'line-width': ['case', ['get', 'isLimit'], 2, 1],
          'line-dasharray': [3, 3],
        },
      },
      {
        id: 'ring labels',
        type: 'symbol',
        source: 'rings',
        filter: ['has', 'label'],
        layout: {
          'symbol-sort-key': ['-', ['get', 'km']],
          'text-padding': 8,
          'text-field': ['get', 'label'],
          'text-font': LABEL_FONT,
          'text-size': 12,
        },
        paint: { 'text-color': palette.amberText, ...halo, 'text-halo-width': 3 },
      },
      {
        id: 'venue names',
        type: 'symbol',
        source: 'venues',
        filter: ['!', ['has', 'cluster']],
        layout: {
          'text-field': ['get', language === 'en' ? 'nameEn' : 'name'],
          'text-font': LABEL_FONT,
          'text-size': 13,
          'text-max-width': 8,
          'text-variable-anchor': ['top', 'left', 'right', 'bottom'],
          'text-radial-offset': 1.75,
        },
        paint: { 'text-color': ['case', ['==', ['get', 'state'], 'closed'], palette.soft, palette.text], ...halo },
      },
      {
        id: 'room for pins',
        type: 'symbol',
        source: 'venues',
        layout: { 'icon-image': 'clear', 'icon-allow-overlap': true, 'icon-padding': 0 },
      },
    ],
  };
}
