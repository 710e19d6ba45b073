import { useQuery } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '../../api';
import VenueMap from '../../components/map/VenueMap';
import { useScheme } from '../../theme';
import { streetsQuery } from '../venues/queries';
import { radiusOf } from './search';

const DRAWS_WITHIN_MS = 12_000;

const WEB_VIEW = { style: { flex: 1 }, scrollEnabled: false, bounces: false, contentInsetAdjustmentBehavior: 'never' };

/** Gives `[failed, onStatus]`. A WebView too old to run the map never reports, so silence is failure too. */
export function useMapStatus() {
  const [status, setStatus] = useState('starting');
  useEffect(() => {
    const timer = status === 'starting' && setTimeout(setStatus, DRAWS_WITHIN_MS, 'failed');
    return () => clearTimeout(timer);
  }, [status]);
  return [status === 'failed', setStatus];
}

/** The app's side of the map: it hands over the words, colours and pins, and keeps the camera. */
export function MapPane({ search, nearby, selected, onPan, ...rest }) {
  const { t, i18n } = useTranslation();
  const streets = useQuery(streetsQuery);
  const camera = useRef(null);
  // A WebView whose renderer Android has killed cannot be reloaded, only replaced.
  const [life, setLife] = useState(0);
  const table = (key) => t(key, { returnObjects: true });

  return (
    <VenueMap
      key={life}
      dom={{ ...WEB_VIEW, onRenderProcessGone: () => setLife(life + 1) }}
      scheme={useScheme()}
      language={i18n.language}
      words={{ ...table('map.canvas'), types: table('venue.types'), units: table('venue.units') }}
      apiUrl={api.defaults.baseURL}
      streets={streets.data?.items ?? []}
      origin={search.origin}
      radius={radiusOf(search)}
      user={search.user}
      frame={{ ...search.frame, settled: nearby.pinsSettled }}
      selected={selected && { id: selected.id, lat: selected.lat, lng: selected.lng }}
      pinsVersion={nearby.pinsVersion}
      loadPins={async () => nearby.packed}
      recallCamera={async () => camera.current}
      onMove={(moved, byUser) => {
        camera.current = moved;
        if (byUser) onPan(moved.center);
      }}
      {...rest}
    />
  );
}
