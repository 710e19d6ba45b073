import { useSwitches } from '../switches';

const SHOWN_MS = 6000;

function show(textContent) {
  document.querySelector('.handed-off')?.remove();
  const note = Object.assign(document.createElement('output'), { className: 'handed-off', textContent });
  document.body.append(note);
  setTimeout(() => note.remove(), SHOWN_MS);
  console.info(`A phone would open ${textContent}`);
}

/** Shows the URL that a phone would open. */
export const links = {
  get platform() {
    return useSwitches.getState().phone === 'ios' ? 'ios' : 'android';
  },
  canOpen: async () => useSwitches.getState().phone !== 'bare',
  open: async (url) => show(url),
  openSettings: async () => show("the system's settings"),
};
