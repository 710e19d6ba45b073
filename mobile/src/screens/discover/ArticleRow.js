import { useNavigation } from '@react-navigation/native';
import { GlyphPicture, ItemCard } from '../../components/ui';
import { writeDay } from '../../lib/dates';

export function ArticleRow({ article }) {
  const navigation = useNavigation();
  return (
    <ItemCard
      picture={<GlyphPicture url={article.coverUrl} icon={article.kind === 'news' ? 'newspaper' : 'book'} />}
      title={article.title}
      detail={writeDay(article.publishDate)}
      onPress={() => navigation.navigate('Article', { id: article.id })}
    />
  );
}
