'use dom';
// Runs in a WebView on phones, where every render sends all props again as JSON and every callback is async.
// So the pins are not a prop: they are asked for when `pinsVersion` changes.

import 'maplibre-gl/dist/maplibre-gl.css';
import './venueMap.css';
import { PALETTES } from '@hopward/common/palette';
import { creditOf, filesWithin } from '@hopward/common/streetStyle';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { keepInSight, showFrame } from './camera';
import { createMap } from './createMap';
import { mapStyle } from './mapStyle';
import { useMarkers, useUserDot } from './useMarkers';
import { usePins } from './usePins';

export default function VenueMap(props) {
  const { scheme, language, apiUrl, streets, origin, radius, user, selected, frame, padding, words } = props;
  const palette = PALETTES[scheme];
  const container = useRef(null);
  const framed = useRef(null);
  const [map, setMap] = useState(null);
  const [view, setView] = useState(null);
  const pins = usePins(props);

  const moved = useEffectEvent(({ target, originalEvent }) => {
    // Once the user has moved the map, pins that arrive late must not move it back.
    if (originalEvent) framed.current = frame.key;
    setView(target.getBounds().toArray().flat());
    const { lat, lng } = target.getCenter();
    props.onMove({ center: { lat, lng }, zoom: target.getZoom(), frameKey: framed.current }, Boolean(originalEvent));
  });
  const tapped = useEffectEvent(() => props.onPick([]));

  const open = useEffectEvent(async () => {
    // The system may reload a WebView at any time, so the app keeps the camera.
    const camera = await props.recallCamera();
    framed.current = camera?.frameKey;
    try {
      const created = createMap(container.current, camera ?? { center: origin, zoom: 13 }, words.map);
      // `load` would wait for slow tiles.
      created.once('style.load', () => setMap(created));
      created.on('moveend', (event) => moved(event));
      created.on('click', () => tapped());
      setView(created.getBounds().toArray().flat());
      props.onStatus('drawn');
      return created;
    } catch {
      props.onStatus('failed');
    }
  });
  useEffect(() => {
    const opening = open();
    return () => void opening.then((created) => created?.remove());
  }, []);

  const look = JSON.stringify({ language, apiUrl, files: streets, origin, radius, units: words.units });
  useEffect(() => {
    map?.setStyle(mapStyle({ ...JSON.parse(look), palette, pins: pins.features }));
  }, [map, look, palette, pins.features]);

  const settled = frame.settled && pins.version === props.pinsVersion;
  const reframe = useEffectEvent(() => {
    // Under another screen the map has no size to fit anything into. It is framed when it gets one.
    if (framed.current === frame.key || container.current.clientHeight === 0) return;
    if (settled) framed.current = frame.key;
    showFrame(map, frame.shows, { origin, radius, padding, pins: settled ? pins.all : undefined });
  });
  useEffect(() => {
    if (!map) return;
    reframe();
    return map.on('resize', () => reframe()).unsubscribe;
  }, [map, frame.key, settled]);

  const reveal = useEffectEvent(() => selected && keepInSight(map, selected, padding));
  useEffect(() => {
    if (map) reveal();
  }, [map, selected?.id, padding.bottom]);

  useMarkers(map, { selectedId: selected?.id, words, language, onPick: props.onPick });
  useUserDot(map, user, words.you);

  const { card, text, soft, amber, onAmber, you, shadow } = palette;
  const tokens = {
    ...palette.venue,
    land: palette.map.land,
    card,
    text,
    soft,
    amber,
    onAmber,
    you,
    shadow,
    top: `${padding.top}px`,
    bottom: `${padding.bottom}px`,
  };
  const credit = view && creditOf(filesWithin(streets, view));
  return (
    <div
      className="venue-map"
      lang={language}
      style={Object.fromEntries(Object.entries(tokens).map(([name, value]) => [`--${name}`, value]))}
    >
      <div ref={container} className="canvas" />
      {credit && <div className="credit">{credit}</div>}
    </div>
  );
}
