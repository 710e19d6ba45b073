import { useTranslation } from 'react-i18next';
import { askFirst, Screen, toast } from '../../components/ui';
import { useWrite } from '../../hooks/useWrite';
import { BeerSearch } from './BeerSearch';
import { reportTap } from './queries';

export function ReportTapScreen({ route, navigation }) {
  const { t } = useTranslation();
  const [report] = useWrite(async (beer) => {
    await reportTap(route.params.id, beer.id);
    toast(t('beer.tapReported'));
    navigation.goBack();
  });
  return (
    <Screen title={t('beer.whatIsOnTap')}>
      <BeerSearch
        onPick={(beer) =>
          askFirst({ title: beer.name, action: t('beer.isOnTap'), kind: 'primary' }, () => report(beer))
        }
      />
    </Screen>
  );
}
