import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BeerRow } from '../../components/beers/BeerRow';
import { Button, Section, Text } from '../../components/ui';
import { useNow } from '../../hooks/useNow';
import { writeAge } from '../../lib/dates';

const AT_FIRST = 4;

export function OnTap({ venue: { id, taps } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const [shown, setShown] = useState(AT_FIRST);
  return (
    <Section
      title={t('beer.onTap')}
      action={
        <Button
          kind="quiet"
          icon="add"
          title={t('beer.reportTap')}
          onPress={() => navigation.navigate('ReportTap', { id })}
        />
      }
    >
      {taps.length === 0 && <Text tone="soft">{t('beer.noTaps')}</Text>}
      {taps.slice(0, shown).map((beer) => (
        <BeerRow key={beer.id} beer={beer} note={t('beer.seen', { age: writeAge(beer.reportedAt, now) })} />
      ))}
      {taps.length > shown && (
        <Button kind="secondary" title={t('discover.seeAll')} onPress={() => setShown(Infinity)} />
      )}
    </Section>
  );
}
