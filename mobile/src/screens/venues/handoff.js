import { metresBetween } from '@hopward/common/distance';
import { handoffUrl, MAPS_APPS } from '@hopward/common/handoff';
import { useNavigation } from '@react-navigation/native';
import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { closeSheet, Menu, MenuRow, openSheet, SwitchRow, toast } from '../../components/ui';
import { useDevice } from '../../hooks/useDevice';
import { i18n } from '../../i18n';
import { fullAddress } from '../../lib/venueWords';
import { usePreferences } from '../../state/preferences';
import { useSearch } from '../map/search';

/** The maps apps on this phone, and then the browser. */
export async function availableMapsApps({ canOpen, platform }) {
  const apps = Object.entries(MAPS_APPS);
  const present = await Promise.all(
    apps.map(([, { probe }]) => !probe || (probe[platform] && canOpen(probe[platform]))),
  );
  return apps.filter((_, i) => present[i]).map(([app]) => app);
}

export async function copyAddress(venue) {
  await setStringAsync(`${fullAddress(venue)} ${venue.name}`);
  toast(i18n.t('venue.copied'));
}

function NavigateSheet({ venue, apps, handOff }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [remember, setRemember] = useState(true);

  async function choose(app) {
    if (!(await handOff(app))) return toast(t('venue.cannotOpen'), 'danger');
    if (remember) usePreferences.setState({ mapsApp: app });
    closeSheet();
  }
  const closeAnd = (act) => () => {
    closeSheet();
    act();
  };

  return (
    <>
      <Menu>
        {apps.map((app) => (
          <MenuRow
            key={app}
            icon={app === 'browser' ? 'globe-outline' : 'navigate'}
            title={t(`venue.mapsApps.${app}`)}
            onPress={() => choose(app)}
          />
        ))}
        <SwitchRow
          title={t('venue.remember')}
          detail={t('venue.rememberDetail')}
          value={remember}
          onChange={setRemember}
        />
      </Menu>
      <Menu>
        <MenuRow icon="copy-outline" title={t('venue.copyAddress')} onPress={closeAnd(() => copyAddress(venue))} />
        <MenuRow
          icon="car-outline"
          title={t('venue.showDriver')}
          onPress={closeAnd(() => navigation.navigate('Driver', { id: venue.id }))}
        />
      </Menu>
    </>
  );
}

/** Gives the Navigate action: straight to the remembered maps app, or else a sheet of the choices. */
export function useNavigateTo(venue) {
  const { t } = useTranslation();
  const { links } = useDevice();

  /** True when the app opened. */
  function handOff(app) {
    const { user } = useSearch.getState();
    const url = handoffUrl(app, venue, {
      platform: links.platform,
      metresFromUser: user ? metresBetween(user, venue) : undefined,
    });
    return links.open(url).then(
      () => true,
      () => false,
    );
  }

  return async () => {
    const apps = await availableMapsApps(links);
    const { mapsApp } = usePreferences.getState();
    if (apps.includes(mapsApp) && (await handOff(mapsApp))) return;
    openSheet(
      t('venue.navigateTo', { name: venue.name }),
      <NavigateSheet venue={venue} apps={apps} handOff={handOff} />,
    );
  };
}
