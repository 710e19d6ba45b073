import { create } from 'zustand';
import { persist } from 'zustand/middleware';

/** How each stand-in can behave. The first is the default. */
export const SWITCHES = {
  location: {
    browser: 'Browser, or Shanghai',
    shanghai: 'Standing in Shanghai',
    denied: 'Permission denied',
    off: 'Switched off',
    hang: 'Never gets a fix',
  },
  camera: { allowed: 'Allowed', denied: 'Permission denied' },
  contacts: { allowed: 'Allowed', denied: 'Permission denied' },
  network: { online: 'Online', offline: 'Offline' },
  phone: { android: 'Android, with maps apps', ios: 'iPhone, with maps apps', bare: 'Android, with none' },
};

const defaults = Object.fromEntries(Object.entries(SWITCHES).map(([name, options]) => [name, Object.keys(options)[0]]));

export const useSwitches = create(persist(() => ({ ...defaults, locationAsked: false }), { name: 'dev.switches' }));

// The panel and the framed app are two documents.
window.addEventListener('storage', ({ key }) => key === 'dev.switches' && useSwitches.persist.rehydrate());

// A window too narrow for the panel takes them from its address: ?location=denied.
for (const [name, value] of new URLSearchParams(window.location.search)) {
  if (SWITCHES[name]?.[value]) useSwitches.setState({ [name]: value });
}
