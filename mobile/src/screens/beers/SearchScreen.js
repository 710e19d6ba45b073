import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/ui';
import { BeerSearch } from './BeerSearch';

export function SearchScreen({ navigation }) {
  const { t } = useTranslation();
  return (
    <Screen title={t('beer.search')}>
      <BeerSearch
        emptyAction={{ icon: 'barcode-outline', title: t('beer.scan'), onPress: () => navigation.navigate('Scan') }}
      />
    </Screen>
  );
}
