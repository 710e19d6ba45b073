import { searchCities } from '@hopward/common/cities';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  Button,
  Card,
  IconButton,
  List,
  MenuRow,
  Notice,
  Screen,
  SearchBox,
  Toolbar,
} from '../../components/ui';
import { useDevice } from '../../hooks/useDevice';
import { searchCity } from './search';
import { useBackButton } from './useBackButton';

export function CityPicker({ reason, onLocate, onClose }) {
  const { t, i18n } = useTranslation();
  const { links } = useDevice();
  const [typed, setTyped] = useState('');
  useBackButton(onClose);

  const closeAnd = (act) => () => {
    onClose();
    act();
  };
  const settings = reason === 'denied' && { title: t('kit.openSettings'), onPress: links.openSettings };

  return (
    <Screen title={t('map.pickCity')} actions={<IconButton icon="close" label={t('kit.close')} onPress={onClose} />}>
      <Toolbar>
        {reason !== 'asked' && (
          <Banner icon="location-outline" text={t(`map.noPosition.${reason}`)} action={settings} />
        )}
        <SearchBox label={t('map.findCity')} value={typed} onChange={setTyped} />
      </Toolbar>
      <List
        items={searchCities(typed)}
        keyOf={(city) => city.zh}
        header={
          !typed && <Button kind="secondary" icon="locate" title={t('map.locate.off')} onPress={closeAnd(onLocate)} />
        }
        empty={<Notice icon="search" title={t('map.noCity')} body={t('map.noCityBody')} />}
        render={(city) => (
          <Card flush>
            <MenuRow
              title={city[i18n.language]}
              value={i18n.language === 'zh' ? city.en : city.zh}
              onPress={closeAnd(() => searchCity(city))}
            />
          </Card>
        )}
      />
    </Screen>
  );
}
