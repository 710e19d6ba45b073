import { keptStore } from './keptStore';

export const usePreferences = keptStore('preferences', {
  ofAge: false,
  language: 'system',
  appearance: 'system',
  mapsApp: 'ask',
});
