import { metresBetween } from '@hopward/common/distance';
import { unpackPins } from '@hopward/common/pins';
import { useIsFocused } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Banner, Chip, IconButton, openSheet, PagedList } from '../../components/ui';
import { VenueRow } from '../../components/venues/VenueRow';
import { useClearance } from '../../hooks/useClearance';
import { useNow } from '../../hooks/useNow';
import { MARGIN, themed } from '../../theme';
import { Filters } from './Filters';
import { Layer } from './Layer';
import { MapPane, useMapStatus } from './MapPane';
import { NothingFound } from './NothingFound';
import { Preview } from './Preview';
import { searchArea, useSearch } from './search';
import { Summary } from './Summary';
import { useBackButton } from './useBackButton';
import { useNearby } from './useNearby';

const A_REAL_PAN_M = 150;

const renderRow = (venue) => <VenueRow venue={venue} />;

/** A new search starts the list from the top. The user's own walking does not. */
const listKey = ({ frame, types, open, beer, origin }) =>
  [frame.key, types, open, beer?.id, origin.kind === 'area' && origin.lat].join();

function LocateButton({ state, ...rest }) {
  const { t } = useTranslation();
  const icon = { off: 'location-outline', away: 'locate-outline', centred: 'locate' }[state];
  return (
    <IconButton
      floats
      icon={icon}
      tone={state === 'centred' ? 'you' : 'text'}
      busy={state === 'searching'}
      label={t(`map.locate.${state}`)}
      {...rest}
    />
  );
}

/** The map and the list of one search, with the controls that float over both. */
export function Results({ locating, onLocate, onPickCity }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const clearance = useClearance();
  const search = useSearch();
  const now = useNow();
  const at = Date.parse(search.open) || now;
  const nearby = useNearby(search, now, useIsFocused());
  const [mapFailed, onStatus] = useMapStatus();
  const [wantsList, setWantsList] = useState(false);
  const [selectedId, setSelectedId] = useState(null);
  const [pan, setPan] = useState(null);
  const [heights, setHeights] = useState({ top: top + 70, bottom: clearance + 110 });

  const showsList = wantsList || mapFailed;
  const pins = useMemo(() => (nearby.packed ? unpackPins(nearby.packed) : []), [nearby.packed]);
  const selected = showsList ? undefined : pins.find(({ id }) => id === selectedId);
  const pannedTo = pan?.frame === search.frame && metresBetween(pan.centre, search.origin) > A_REAL_PAN_M && pan.centre;
  const located = search.origin.kind === 'user' && !pannedTo ? 'centred' : 'away';
  useBackButton(selected ? () => setSelectedId(null) : wantsList && (() => setWantsList(false)));

  function panTo(centre) {
    setPan({ centre, frame: search.frame });
    setSelectedId(null);
  }

  function pick(ids) {
    setSelectedId(ids.length === 1 ? ids[0] : null);
    if (ids.length > 1)
      openSheet(
        t('map.atOneSpot', { total: ids.length }),
        pins.filter(({ id }) => ids.includes(id)).map((pin) => <Preview key={pin.id} pin={pin} />),
      );
  }
  const measure =
    (edge) =>
    ({ nativeEvent: { layout } }) =>
      layout.height > 0 && setHeights((old) => ({ ...old, [edge]: layout.height }));

  return (
    <>
      <Layer shown={!showsList}>
        <MapPane
          search={search}
          nearby={nearby}
          at={at}
          selected={selected}
          padding={heights}

          onPick={pick}
          onPan={panTo}
          onStatus={onStatus}
        />
      </Layer>

      <Layer shown={showsList} style={[styles.list, { paddingTop: heights.top }]}>
        <PagedList
          key={listKey(search)}
          answered={nearby.total !== undefined}
          query={nearby.list}
          items={nearby.venues}
          render={renderRow}
          bottom={heights.bottom}
          header={mapFailed && <Banner icon="map-outline" text={t('map.cannotDraw')} />}
          empty={showsList ? <NothingFound trouble={nearby.trouble} onPickCity={onPickCity} /> : null}
          testID="venue-list"
        />
      </Layer>

      <View style={[styles.top, { paddingTop: top + 8 }]} onLayout={measure('top')}>
        <Summary nearby={nearby} onPickCity={onPickCity} />
      </View>
      {pannedTo && !showsList && (
        <View style={[styles.searchHere, { top: heights.top }]}>
          <Chip floats selected icon="search" title={t('map.searchHere')} onPress={() => searchArea(pannedTo)} />
        </View>
      )}

      <View style={styles.bottom} onLayout={measure('bottom')}>
        <View style={styles.buttons}>
          {!showsList && (
            <LocateButton
              state={locating ? 'searching' : search.user ? located : 'off'}
              onPress={onLocate}
              style={styles.locate}
            />
          )}
          {!mapFailed && (
            <Chip
              floats
              icon={showsList ? 'map' : 'list'}
              title={t(showsList ? 'map.showMap' : 'map.showList')}
              onPress={() => setWantsList(!showsList)}
            />
          )}
        </View>
        <View style={[styles.dock, showsList && styles.solidDock, { paddingBottom: clearance + 10 }]}>
          {selected && <Preview floats pin={selected} />}
          {!showsList && nearby.total === 0 && <NothingFound floats trouble={nearby.trouble} onPickCity={onPickCity} />}
          <Filters />
        </View>
      </View>
    </>
  );
}

const across = { position: 'absolute', left: 0, right: 0, pointerEvents: 'box-none' };

const useStyles = themed((colours) => ({
  list: { backgroundColor: colours.page },
  top: { ...across, top: 0, gap: 8, paddingHorizontal: MARGIN, paddingBottom: 8 },
  searchHere: { ...across, alignItems: 'center', marginTop: 20 },
  bottom: { ...across, bottom: 0 },
  buttons: { alignItems: 'center', pointerEvents: 'box-none' },
  locate: { position: 'absolute', right: MARGIN },
  dock: { gap: 10, paddingHorizontal: MARGIN, paddingTop: 10, pointerEvents: 'box-none' },
  solidDock: {
    marginTop: 10,
    borderTopWidth: 1,
    borderColor: colours.edge,
    backgroundColor: colours.page,
    pointerEvents: 'auto',
  },
}));
