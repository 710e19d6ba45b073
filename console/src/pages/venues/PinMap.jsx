import 'maplibre-gl/dist/maplibre-gl.css';
import { PALETTES } from '@hopward/common/palette';
import { creditOf, streetStyle } from '@hopward/common/streetStyle';
import maplibre from 'maplibre-gl/dist/maplibre-gl-csp';
import workerUrl from 'maplibre-gl/dist/maplibre-gl-csp-worker.js?url';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useGet } from '../../api';

maplibre.setWorkerUrl(workerUrl);

const NO_FILES = [];

const styleFor = (files) =>
  streetStyle({ palette: PALETTES.dark, language: 'zh', apiUrl: window.location.origin, files });

/** A map with one pin, placed by a click or a drag. Until there is a pin it shows the `town`. */
export default function PinMap({ pin, town, onMove }) {
  const container = useRef(null);
  const [drawn, setDrawn] = useState(null);
  const files = useGet('/streets').data?.items ?? NO_FILES;
  const move = useEffectEvent(onMove);

  useEffect(() => {
    try {
      const map = new maplibre.Map({
        container: container.current,
        style: styleFor([]),
        attributionControl: false,
        dragRotate: false,
        cooperativeGestures: true,
      });
      const marker = new maplibre.Marker({ color: PALETTES.dark.amber, draggable: true });
      map.addControl(new maplibre.NavigationControl({ showCompass: false })).addControl(new maplibre.ScaleControl());
      marker.on('dragend', () => move(marker.getLngLat()));
      map.on('click', ({ lngLat, originalEvent }) => originalEvent.target === map.getCanvas() && move(lngLat));
      map.once('style.load', () => setDrawn({ map, marker }));
      return () => map.remove();
    } catch {
      container.current.textContent = 'This browser cannot draw the map. Type the position instead.';
    }
  }, []);

  useEffect(() => {
    drawn?.map.setStyle(styleFor(files));
  }, [drawn, files]);

  const hasPin = Boolean(pin);
  const { lat, lng } = pin ?? town;
  useEffect(() => {
    if (!drawn) return;
    const { map, marker } = drawn;
    if (hasPin) marker.setLngLat([lng, lat]).addTo(map);
    else marker.remove();
    if (map.getZoom() < 13 || !map.getBounds().contains([lng, lat]))
      map.jumpTo({ center: [lng, lat], zoom: hasPin ? 15.5 : 12 });
  }, [drawn, hasPin, lat, lng]);

  return (
    <div className="field">
      <div ref={container} className="map" />
      <small>{creditOf(files)}</small>
    </div>
  );
}
