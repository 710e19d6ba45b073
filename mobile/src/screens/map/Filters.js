import { chinaMinute, dayOfMinute, timeOfDay } from '@hopward/common/hours/schedule';
import { VENUE_TYPES } from '@hopward/common/schemas/venue';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Chip, ChipRail, ChoiceField, closeSheet, openSheet } from '../../components/ui';
import { TYPE_ICONS } from '../../components/venues/VenuePicture';
import { useNow } from '../../hooks/useNow';
import { useColours } from '../../theme';
import { chooseRadius, dropBeer, RADII_KM, radiusOf, toggleType, useSearch } from './search';

const HOUR_MS = 3_600_000;

export const clockOf = (instant) => timeOfDay(chinaMinute(Date.parse(instant)));

function chooseOpen(open) {
  useSearch.setState({ open });
  closeSheet();
}

function LaterTimes() {
  const { t } = useTranslation();
  const open = useSearch((search) => search.open);
  const hour = useNow(HOUR_MS);
  const times = Array.from({ length: 24 }, (_, i) => hour + (i + 1) * HOUR_MS);
  const today = dayOfMinute(chinaMinute(hour));
  return (
    <>
      {[t('map.today'), t('map.afterMidnight')].map((label, daysAhead) => {
        const options = times
          .filter((time) => dayOfMinute(chinaMinute(time)) === today + daysAhead)
          .map((time) => new Date(time).toISOString());
        return (
          options.length > 0 && (
            <ChoiceField
              key={label}
              label={label}
              options={options}
              titleOf={clockOf}
              value={open}
              onChange={chooseOpen}
            />
          )
        );
      })}
      <Button kind="secondary" title={t('map.anyTime')} onPress={() => chooseOpen(null)} />
    </>
  );
}

export function Filters() {
  const { t } = useTranslation();
  const colours = useColours();
  const search = useSearch();
  const { open, types, beer } = search;
  const radius = radiusOf(search);
  const isLater = Boolean(open) && open !== 'now';

  const hasPassed = Date.parse(open) <= useNow();
  useEffect(() => {
    if (hasPassed) useSearch.setState({ open: 'now' });
  }, [hasPassed]);

  const kilometres = (value) => `${value} ${t('venue.units.km')}`;
  function pickRadius(value) {
    chooseRadius(value);
    closeSheet();
  }
  const askRadius = () =>
    openSheet(
      t('map.radius'),
      <ChoiceField options={RADII_KM} titleOf={kilometres} value={radius} onChange={pickRadius} />,
    );

  return (
    <ChipRail>
      {beer && (
        <Chip floats selected icon="close" title={beer.name} label={t('map.dropBeer', beer)} onPress={dropBeer} />
      )}
      <Chip
        floats
        role="checkbox"
        title={t('map.openNow')}
        selected={open === 'now'}
        onPress={() => chooseOpen(open === 'now' ? null : 'now')}
      />
      <Chip
        floats
        opens
        title={isLater ? t('map.openAt', { time: clockOf(open) }) : t('map.later')}
        selected={isLater}
        onPress={() => openSheet(t('map.laterTitle'), <LaterTimes />)}
      />
      <Chip
        floats
        opens
        title={kilometres(radius)}
        label={`${t('map.radius')}, ${kilometres(radius)}`}
        onPress={askRadius}
      />
      {VENUE_TYPES.map((type) => (
        <Chip
          key={type}
          floats
          role="checkbox"
          icon={TYPE_ICONS[type]}
          iconColour={colours.venue[type]}
          title={t(`venue.types.${type}`)}
          selected={types.includes(type)}
          onPress={() => toggleType(type)}
        />
      ))}
    </ChipRail>
  );
}
