import { useInfiniteQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Notice, PagedList, Screen } from '../../components/ui';
import { ArticleRow } from './ArticleRow';
import { articlesQuery } from './queries';

export function ArticlesScreen({ route }) {
  const { t } = useTranslation();
  const kind = route.params.kind === 'knowledge' ? 'knowledge' : 'news';
  return (
    <Screen title={t(`discover.kinds.${kind}`)}>
      <PagedList
        query={useInfiniteQuery(articlesQuery(kind))}
        render={(article) => <ArticleRow article={article} />}
        empty={<Notice icon="newspaper-outline" title={t('discover.nothingYet')} />}
      />
    </Screen>
  );
}
