import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const stores = [];

/** A zustand store that survives a restart. One that is `personal` is emptied at sign-out. */
export function keptStore(name, initial, { personal = false, ...options } = {}) {
  const storage = createJSONStorage(() => AsyncStorage);
  const store = create(
    persist(() => initial, { name: `hopward.${name}`, version: 1, storage, skipHydration: true, ...options }),
  );
  stores.push({ store, personal });
  return store;
}

export const loadKeptStores = () => Promise.all(stores.map(({ store }) => store.persist.rehydrate()));

export function emptyPersonalStores() {
  for (const { store, personal } of stores) if (personal) store.setState(store.getInitialState(), true);
}
