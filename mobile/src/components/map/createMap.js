import { TILE_ZOOMS } from '@hopward/common/streets';
import maplibre from 'maplibre-gl/dist/maplibre-gl-csp';
import worker from './worker.generated';

export const MAX_ZOOM = 18;

maplibre.setWorkerUrl(URL.createObjectURL(new Blob([worker], { type: 'text/javascript' })));

/** A north-up map with a scale bar. Throws where it cannot be drawn. */
export function createMap(container, { center, zoom }, title) {
  if (!Object.hasOwn) throw new Error('This WebView is too old for MapLibre');
  const map = new maplibre.Map({
    container,
    center,
    zoom,
    style: { version: 8, sources: {}, layers: [] },
    minZoom: TILE_ZOOMS.min,
    maxZoom: MAX_ZOOM,
    attributionControl: false,
    renderWorldCopies: false,
    dragRotate: false,
    touchPitch: false,
    validateStyle: false,
    locale: { 'Map.Title': title },
  });
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  map.addControl(new maplibre.ScaleControl({ maxWidth: 80 }), 'bottom-left');
  // A clear icon under each pin keeps labels from running beneath it.
  map.on('styleimagemissing', ({ id }) => map.addImage(id, new ImageData(32, 32)));
  // A tile lost to a weak signal leaves plain ground, and the pins still draw.
  map.on('error', ({ error, sourceId }) => sourceId !== 'streets' && console.error(error));
  return map;
}
