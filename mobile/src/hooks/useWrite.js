import { useNavigation } from '@react-navigation/native';
import { onlineManager } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { messageOf } from '../api';
import { closeSheet } from '../components/ui/Sheet';
import { toast } from '../components/ui/Toasts';
import { i18n } from '../i18n';
import { useSession } from '../state/session';

/** Gives a check that is true for someone signed in. It sends a guest to Sign in, which comes back to this screen. */
export function useGuestGate() {
  const navigation = useNavigation();
  return () => {
    if (useSession.getState().token) return true;
    closeSheet();
    navigation.navigate('SignIn');
    return false;
  };
}

export const showFailure = (error) => toast(messageOf(error), 'danger');

/** The gate in front of every write: not for a guest, not offline, not twice at once. Gives `[run, busy]`. */
export function useWrite(write, { forGuests = false, worksOffline = false, onError = showFailure } = {}) {
  const isSignedIn = useGuestGate();
  const running = useRef(false);
  const [busy, setBusy] = useState(false);

  async function run(...args) {
    if (running.current || !(forGuests || isSignedIn())) return;
    if (!worksOffline && !onlineManager.isOnline()) return toast(i18n.t('kit.offline'), 'danger');
    running.current = true;
    setBusy(true);
    try {
      await write(...args);
    } catch (error) {
      if (error.code !== 'signed_out' || isSignedIn()) onError(error, ...args);
    }
    running.current = false;
    setBusy(false);
  }

  return [run, busy];
}
