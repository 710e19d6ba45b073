import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { BeerPicture } from '../../components/beers/BeerPicture';
import {
  Button,
  Card,
  Column,
  IconButton,
  Loaded,
  Menu,
  MenuRow,
  Notice,
  Page,
  Row,
  Screen,
  Section,
  Text,
} from '../../components/ui';
import { ArticleRow } from './ArticleRow';
import { CheckIn } from './CheckIn';
import { discoverQuery } from './queries';

function DailyPick({ pick }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card onPress={() => navigation.navigate('Article', { id: pick.id })}>
      <Row gap={14}>
        <BeerPicture beer={{ ...pick.beer, photoUrl: pick.coverUrl ?? pick.beer?.photoUrl }} side={92} />
        <Column gap={2} fill>
          <Text type="label" tone="amberText">
            {t('discover.kinds.daily_pick')}
          </Text>
          <Text type="heading" lines={3}>
            {pick.title}
          </Text>
          <Text type="note" tone="soft" lines={1}>
            {pick.beer?.name}
          </Text>
        </Column>
      </Row>
      <Text tone="soft" lines={3}>
        {pick.excerpt.replace(/\s+/g, ' ')}
      </Text>
    </Card>
  );
}

function Reading({ today }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const kinds = ['news', 'knowledge'].filter((kind) => today[kind].length > 0);
  if (!today.dailyPick && kinds.length === 0)
    return <Notice icon="newspaper-outline" title={t('discover.nothingYet')} body={t('discover.nothingYetBody')} />;
  return (
    <>
      {today.dailyPick && <DailyPick pick={today.dailyPick} />}
      {kinds.map((kind) => (
        <Section
          key={kind}
          title={t(`discover.kinds.${kind}`)}
          action={
            <Button
              kind="quiet"
              title={t('discover.seeAll')}
              onPress={() => navigation.navigate('Articles', { kind })}
            />
          }
        >
          {today[kind].map((article) => (
            <ArticleRow key={article.id} article={article} />
          ))}
        </Section>
      ))}
    </>
  );
}

export function DiscoverScreen({ navigation }) {
  const { t } = useTranslation();
  return (
    <Screen
      title={t('kit.tabs.Discover')}
      actions={<IconButton icon="barcode-outline" label={t('beer.scan')} onPress={() => navigation.navigate('Scan')} />}
    >
      <Page>
        <Menu>
          <MenuRow
            icon="search"
            title={t('beer.searchFor')}
            tone="soft"
            onPress={() => navigation.navigate('Search')}
          />
        </Menu>
        <CheckIn />
        <Loaded query={useQuery(discoverQuery)}>{(today) => <Reading today={today} />}</Loaded>
      </Page>
    </Screen>
  );
}
