import { metresBetween } from '@hopward/common/distance';
import { useIsFocused } from '@react-navigation/native';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useDevice } from '../../hooks/useDevice';
import { searchAroundUser, useSearch } from './search';

const FIX_WITHIN_MS = 8000;
const RECENT_MS = 5 * 60_000;
const FOLLOW_EVERY_MS = 60_000;
const WORTH_A_NEW_SEARCH_M = 40;

const orNullAfter = (ms, promise) =>
  new Promise((resolve) => {
    const timer = setTimeout(resolve, ms, null);
    promise.then(resolve, () => resolve(null)).finally(() => clearTimeout(timer));
  });

/** Moves the user's dot, and with it a search that follows the user. The camera stays. */
function refine(user) {
  const { origin } = useSearch.getState();
  const follows = origin?.kind === 'user' && metresBetween(origin, user) > WORTH_A_NEW_SEARCH_M;
  if (follows && metresBetween(origin, user) > 1000) return searchAroundUser(user);
  useSearch.setState({ user, ...(follows && { origin: { ...user, kind: 'user' } }) });
}

/** Finds the user. `onFailure` is told why that did not work: denied, off or slow; and null once that is mended. */
export function useLocating(onFailure) {
  const { location } = useDevice();
  const [status, setStatus] = useState('starting');
  const inView = useIsFocused();
  const attempts = useRef(0);
  const lastFailure = useRef(null);

  /** Gives the reason when there is no position. */
  async function find(permission, found) {
    if (permission !== 'granted') return 'denied';
    if (!(await location.isSwitchedOn())) return 'off';
    let precise;
    const fresh = orNullAfter(
      FIX_WITHIN_MS,
      location.fresh((fix) => refine((precise = fix))),
    );
    const first = (await orNullAfter(1000, location.recent(RECENT_MS))) ?? (await fresh);
    if (!first) return 'slow';
    found(precise ?? first);
    fresh.then((newer) => newer && refine(precise ?? newer));
  }

  async function centreOnUser(permission, report) {
    const attempt = ++attempts.current;
    const { origin } = useSearch.getState();
    // A city or an area chosen meanwhile wins over a position that comes late.
    function stillWanted() {
      const current = useSearch.getState().origin;
      return attempt === attempts.current && (current === origin || current.kind === 'user');
    }
    setStatus('searching');
    const failure = await find(permission, (user) => (stillWanted() ? searchAroundUser(user) : refine(user)));
    if (attempt === attempts.current) setStatus('idle');
    lastFailure.current = failure;
    if (failure && stillWanted()) report(failure);
  }

  const start = useEffectEvent((permission) => {
    if (permission === 'undetermined') return setStatus('idle');
    centreOnUser(permission, (failure) => {
      // A remembered city serves as it is, and so do the last results when there is no network to fetch others.
      const { city, origin } = useSearch.getState();
      if (!city && (!origin || onlineManager.isOnline())) onFailure(failure);
    });
  });

  /** Follows a user who has been found, and finds one who has just allowed it in the system's settings. */
  const keepUp = useEffectEvent(async () => {
    const permission = await location.permission();
    if (useSearch.getState().user) return find(permission, refine);
    const wasBarred = lastFailure.current === 'denied' || lastFailure.current === 'off';
    if (!wasBarred || permission !== 'granted' || !(await location.isSwitchedOn())) return;
    onFailure(null);
    centreOnUser(permission, onFailure);
  });

  useEffect(() => {
    location.permission().then((permission) => start(permission));
  }, [location]);

  useEffect(() => {
    if (!inView) return;
    const look = () => focusManager.isFocused() && keepUp();
    const [first, again] = [setTimeout(look), setInterval(look, FOLLOW_EVERY_MS)];
    const stopWatching = focusManager.subscribe(look);
    return () => {
      clearTimeout(first);
      clearInterval(again);
      stopWatching();
    };
  }, [inView]);

  return { status, locate: async () => centreOnUser(await location.askPermission(), onFailure) };
}
