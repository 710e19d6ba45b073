import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { BeerRow } from '../../components/beers/BeerRow';
import { Button, Figures, Loaded, Menu, MenuRow, Page, Row, Screen, Text } from '../../components/ui';
import { useGuestGate } from '../../hooks/useWrite';
import { writeMoment } from '../../lib/dates';
import { tastingQuery } from './queries';
import { Stage, stageOf } from './TastingsScreen';

function Tasting({ tasting }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const isSignedIn = useGuestGate();
  const action = {
    open: { title: t('tasting.apply'), onPress: () => isSignedIn() && navigate('Apply', { id: tasting.id }) },
    selected: { title: t('tasting.review'), onPress: () => navigate('BeerReview', { id: tasting.beerId }) },
  }[stageOf(tasting)];

  return (
    <Page footer={action && <Button {...action} />}>
      <Text type="title" role="heading" aria-level={2}>
        {tasting.title}
      </Text>
      <Row>
        <Stage tasting={tasting} />
      </Row>
      <Text tone="soft">{t('tasting.terms')}</Text>
      {tasting.beer && <BeerRow beer={tasting.beer} />}
      <Figures
        figures={[
          { value: tasting.slots, label: t('tasting.slots') },
          { value: tasting.applicantCount, label: t('tasting.applicants') },
        ]}
      />
      <Menu>
        {['applyStart', 'applyEnd', 'reviewDeadline'].map((date) => (
          <MenuRow key={date} title={t(`tasting.dates.${date}`)} value={writeMoment(tasting[date])} />
        ))}
        {tasting.orderId && (
          <MenuRow title={t('tasting.delivery')} onPress={() => navigate('Order', { id: tasting.orderId })} />
        )}
      </Menu>
    </Page>
  );
}

export function TastingScreen({ route }) {
  const { t } = useTranslation();
  return (
    <Screen title={t('tasting.title')}>
      <Loaded query={useQuery(tastingQuery(route.params.id))}>{(tasting) => <Tasting tasting={tasting} />}</Loaded>
    </Screen>
  );
}
