import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Byline } from '../../components/Byline';
import { Card, GlyphPicture, Row, Tag, Tappable, Text } from '../../components/ui';
import { writeMoment } from '../../lib/dates';

export function PostHeading({ post }) {
  const { t } = useTranslation();
  return (
    <Row>
      <Byline author={post.author} at={post.createdAt} />
      <Tag kind="amber" title={t(`post.topics.${post.topic}`)} />
    </Row>
  );
}

export function PostCard({ post }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, title, excerpt, photoUrls, meetupAt, joinedCount, capacity } = post;
  return (
    <Card style={{ gap: 4, paddingTop: 10 }}>
      <PostHeading post={post} />
      <Tappable gentle onPress={() => navigation.push('Post', { id })} style={{ gap: 6 }}>
        <Text type="strong">{title}</Text>
        {excerpt !== '' && (
          <Text tone="soft" lines={2}>
            {excerpt}
          </Text>
        )}
        {photoUrls.length > 0 && (
          <Row gap={6}>
            {photoUrls.slice(0, 3).map((url, i) => (
              <GlyphPicture key={i} url={url} icon="image-outline" side={80} />
            ))}
          </Row>
        )}
        <Row wrap gap={4}>
          {post.status === 'hidden' && <Tag kind="danger" title={t('post.hidden')} />}
          {meetupAt && <Tag icon="calendar-outline" title={writeMoment(meetupAt)} />}
          {meetupAt && (
            <Tag kind={joinedCount < capacity ? 'hop' : 'plain'} title={t('post.joined', { joinedCount, capacity })} />
          )}
          {post.likes > 0 && <Tag title={t('post.likes', { count: post.likes })} />}
          {post.commentCount > 0 && <Tag title={t('post.comments', { count: post.commentCount })} />}
        </Row>
      </Tappable>
    </Card>
  );
}
