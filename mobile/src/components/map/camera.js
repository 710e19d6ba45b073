import { metresBetween, offsetBy } from '@hopward/common/distance';
import maplibre from 'maplibre-gl/dist/maplibre-gl-csp';

const NEAREST_SHOWN = 8;
const CLOSEST_VIEW_M = 300;
const EDGE = 36;

const around = (origin, metres) => [offsetBy(origin, -metres, -metres), offsetBy(origin, metres, metres)];

function boundsOf(shows, { origin, radius, pins }) {
  if (shows === 'ring' || pins?.length === 0) return around(origin, radius * 1000);
  if (!pins) return around(origin, shows === 'all' ? 6000 : 1000);
  if (shows === 'all') {
    return pins.reduce(
      (bounds, { lng, lat }) => bounds.extend([lng, lat]),
      new maplibre.LngLatBounds(around(origin, CLOSEST_VIEW_M)),
    );
  }
  const distances = pins.map((pin) => metresBetween(origin, pin)).sort((a, b) => a - b);
  return around(origin, Math.max(CLOSEST_VIEW_M, distances.slice(0, NEAREST_SHOWN).at(-1)));
}

/** Moves the camera to show the `nearest` pins, `all` of them, or the radius `ring`, clear of the controls. */
export function showFrame(map, shows, scene) {
  const { top, bottom } = scene.padding;
  const most = map.getContainer().clientHeight * 0.4;
  const padding = { top: Math.min(top + EDGE, most), bottom: Math.min(bottom + EDGE, most), left: EDGE, right: EDGE };
  // Gliding to another city would fetch every tile on the way.
  const animate = metresBetween(map.getCenter(), scene.origin) < 20_000;
  map.fitBounds(boundsOf(shows, scene), { padding, animate, linear: true, duration: 450 });
}

/** Pans just enough that the place is not under the controls or the preview card. */
export function keepInSight(map, place, { top, bottom }) {
  const { y } = map.project(place);
  const clear = Math.max(top + EDGE, Math.min(y, map.getContainer().clientHeight - bottom - EDGE));
  if (clear !== y) map.panBy([0, y - clear], { duration: 250 });
}
