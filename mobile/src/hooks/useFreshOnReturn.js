import { NavigationContext } from '@react-navigation/native';
import { use, useEffect } from 'react';

/** Screens stay mounted under others, so a stale query is fetched again when its screen comes back. */
export function useFreshOnReturn({ isStale, refetch }) {
  const navigation = use(NavigationContext);
  useEffect(
    () => navigation?.addListener('focus', () => isStale && refetch({ cancelRefetch: false })),
    [navigation, isStale, refetch],
  );
}
