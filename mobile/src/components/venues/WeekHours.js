import { chinaMinute, dayOfMinute, periodsOn, weekdayOf, writePeriods } from '@hopward/common/hours/schedule';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { Column, Icon, Row, Tappable, Text } from '../ui';

/** Today's hours, and on a tap the six days after, dated exceptions included. */
export function WeekHours({ hours }) {
  const { t } = useTranslation();
  const [expanded, setExpanded] = useState(false);
  const today = dayOfMinute(chinaMinute(useNow()));
  const days = Array.from({ length: expanded ? 7 : 1 }, (_, i) => today + i);
  return (
    <Tappable gentle aria-expanded={expanded} onPress={() => setExpanded(!expanded)} style={styles.hours}>
      <Icon name="time-outline" tone="amberText" />
      <Column gap={6} fill>
        {days.map((day) => (
          <Row key={day} style={styles.day}>
            <Text tone={day === today ? 'text' : 'soft'} style={styles.weekday}>
              {day === today ? t('map.today') : t(`venue.weekdays.${weekdayOf(day)}`)}
            </Text>
            <Text fill>{writePeriods(periodsOn(hours, day), t('venue.nextDay')) || t('venue.dayOff')}</Text>
          </Row>
        ))}
      </Column>
      <Icon name={expanded ? 'chevron-up' : 'chevron-down'} size={18} tone="soft" />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  hours: { flexDirection: 'row', alignItems: 'flex-start', gap: 12, padding: 14 },
  day: { alignItems: 'flex-start' },
  weekday: { minWidth: 48 },
});
