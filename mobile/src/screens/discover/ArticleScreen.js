import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { BeerRow } from '../../components/beers/BeerRow';
import { Column, Loaded, Page, Picture, Screen, Text } from '../../components/ui';
import { writeDay } from '../../lib/dates';
import { RADIUS } from '../../theme';
import { articleQuery } from './queries';

const Article = ({ article }) => (
  <Page>
    {article.coverUrl && <Picture url={article.coverUrl} style={{ height: 200, borderRadius: RADIUS.large }} />}
    <Column gap={4}>
      <Text type="title" role="heading" aria-level={2}>
        {article.title}
      </Text>
      <Text type="note" tone="soft">
        {writeDay(article.publishDate)}
      </Text>
    </Column>
    <Text selectable style={{ fontSize: 16, lineHeight: 26 }}>
      {article.body}
    </Text>
    {article.beer && <BeerRow beer={article.beer} />}
  </Page>
);

export function ArticleScreen({ route }) {
  const { t } = useTranslation();
  const query = useQuery(articleQuery(route.params.id));
  return (
    <Screen title={query.data ? t(`discover.kinds.${query.data.kind}`) : t('discover.article')}>
      <Loaded query={query}>{(article) => <Article article={article} />}</Loaded>
    </Screen>
  );
}
