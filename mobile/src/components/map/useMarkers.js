// What is in view is shown as labelled buttons: a pin painted on the canvas does not exist for a screen reader.
import maplibre from 'maplibre-gl/dist/maplibre-gl-csp';
import { useEffect, useEffectEvent, useRef } from 'react';
import { MAX_ZOOM } from './createMap';

const GLYPHS = {
  bar: 'M5 5h11v3h2.5A2.5 2.5 0 0 1 21 10.5v4a2.5 2.5 0 0 1-2.5 2.5H16v1a2 2 0 0 1-2 2H7a2 2 0 0 1-2-2zm11 5v5h3v-5zM8 9v8h1.5V9zm3.5 0v8H13V9z',
  restaurant_bar:
    'M5 3h1.5v6h1V3H9v6h1V3h1.5v7a3 3 0 0 1-2.1 2.9V21H7.1v-8.1A3 3 0 0 1 5 10zm14 0v18h-2.3v-6H14V9c0-3.5 2-6 5-6z',
  shop: 'M7.5 8V7a4.5 4.5 0 0 1 9 0v1H20v10.5a2.5 2.5 0 0 1-2.5 2.5h-11A2.5 2.5 0 0 1 4 18.5V8zm2 0h5V7a2.5 2.5 0 0 0-5 0z',
};

function featuresInView(map) {
  const bounds = map.getBounds();
  const inView = map.querySourceFeatures('venues').filter(({ geometry }) => bounds.contains(geometry.coordinates));
  // Neighbouring tiles repeat the features near their edge.
  return new Map(
    inView.map((feature) => [feature.properties.id ?? `cluster ${feature.properties.cluster_id}`, feature]),
  );
}

function appearanceOf(pin, { selectedId, words, language }) {
  if (pin.cluster) {
    const count = pin.point_count;
    return {
      kind: 'cluster',
      closed: pin.closed === count,
      html: pin.point_count_abbreviated,
      label: `${count} ${words.places}`,
    };
  }
  return {
    kind: pin.type,
    closed: pin.state === 'closed',
    selected: pin.id === selectedId,
    html: `<svg viewBox="0 0 24 24" aria-hidden="true"><path d="${GLYPHS[pin.type]}"/></svg>`,
    label: [language === 'en' ? pin.nameEn : pin.name, words.types[pin.type], words.states[pin.state]].join(', '),
  };
}

function dress(button, { kind, closed, selected = false, html, label }) {
  Object.assign(button.dataset, { kind, closed, selected });
  button.setAttribute('aria-label', label);
  button.innerHTML = `<span>${html}</span>`;
}

export function useMarkers(map, options) {
  const shown = useRef(new Map());

  const press = useEffectEvent(async ({ properties: pin, geometry }) => {
    if (!pin.cluster) return options.onPick([pin.id]);
    const source = map.getSource('venues');
    const zoom = await source.getClusterExpansionZoom(pin.cluster_id);
    if (zoom <= MAX_ZOOM) return map.easeTo({ center: geometry.coordinates, zoom: zoom + 0.4, duration: 350 });
    // No zoom parts venues in one building.
    const leaves = await source.getClusterLeaves(pin.cluster_id, pin.point_count, 0);
    options.onPick(leaves.map((leaf) => leaf.properties.id));
  });

  const update = useEffectEvent(() => {
    if (!map.getSource('venues') || !map.isSourceLoaded('venues')) return;
    const features = featuresInView(map);
    for (const [key, { marker }] of shown.current) {
      if (!features.has(key) && shown.current.delete(key)) marker.remove();
    }
    for (const [key, feature] of features) {
      const pin = feature.properties;
      const position = pin.cluster ? feature.geometry.coordinates : [pin.lng, pin.lat];
      if (!shown.current.has(key)) {
        const element = Object.assign(document.createElement('button'), { className: 'pin' });
        element.addEventListener('click', (event) => {
          event.stopPropagation();
          press(shown.current.get(key).feature);
        });
        shown.current.set(key, { marker: new maplibre.Marker({ element }).setLngLat(position).addTo(map) });
      }
      const entry = shown.current.get(key);
      const appearance = appearanceOf(pin, options);
      const look = JSON.stringify([appearance, position]);
      if (entry.look !== look) dress(entry.marker.setLngLat(position).getElement(), appearance);
      Object.assign(entry, { feature, look });
    }
  });

  useEffect(() => map?.on('render', () => update()).unsubscribe, [map]);
  useEffect(() => {
    if (map) update();
  }, [map, options.selectedId, options.language]);
}

export function useUserDot(map, user, label) {
  const { lat, lng } = user ?? {};
  useEffect(() => {
    if (!map || lat === undefined) return;
    const element = Object.assign(document.createElement('div'), { className: 'you' });
    const marker = new maplibre.Marker({ element }).setLngLat([lng, lat]).addTo(map);
    element.setAttribute('role', 'img');
    element.setAttribute('aria-label', label);
    return () => void marker.remove();
  }, [map, lat, lng, label]);
}
