import { chinaMinute, isOpenAt } from '@hopward/common/hours/schedule';
import { unpackPins } from '@hopward/common/pins';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';

const stateOf = (hours, minute) => (hours ? (isOpenAt(hours, minute) ? 'open' : 'closed') : 'unknown');

/** Fetches the pins from the app, and gives them as GeoJSON that changes only when one opens or closes. */
export function usePins({ pinsVersion, loadPins, at }) {
  const [{ version, all, schedules }, setLoaded] = useState({ version: null, all: [], schedules: [] });

  const load = useEffectEvent(() => loadPins());
  useEffect(() => {
    let wanted = true;
    load().then((packed) => {
      if (wanted)
        setLoaded({ version: pinsVersion, all: packed ? unpackPins(packed) : [], schedules: packed?.hours ?? [] });
    });
    return () => {
      wanted = false;
    };
  }, [pinsVersion]);

  const states = schedules.map((hours) => stateOf(hours, chinaMinute(at))).join();
  const features = useMemo(() => {
    const stateByHours = new Map(states.split(',').map((state, i) => [schedules[i], state]));
    return all.map(({ id, name, nameEn, type, hours, lat, lng }) => ({
      type: 'Feature',
      properties: { id, name, nameEn: nameEn ?? name, type, state: stateByHours.get(hours), lat, lng },
      geometry: { type: 'Point', coordinates: [lng, lat] },
    }));
  }, [all, schedules, states]);

  return { version, all, features };
}
