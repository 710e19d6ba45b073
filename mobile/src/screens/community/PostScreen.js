import { comment as commentSchema } from '@hopward/common/schemas/post';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Byline } from '../../components/Byline';
import { DeleteButton } from '../../components/DeleteButton';
import { LikeButton } from '../../components/LikeButton';
import { SendBar } from '../../components/SendBar';
import { Banner, Card, Loaded, PagedList, PhotoStrip, Row, Screen, Section, Text, toast } from '../../components/ui';
import { useUserId } from '../../state/session';
import { Meetup } from './Meetup';
import { PostActions } from './PostActions';
import { PostHeading } from './PostCard';
import { addComment, commentsQuery, deleteComment, likePost, postQuery } from './queries';
import { Recipe } from './Recipe';

function Comment({ comment }) {
  const { t } = useTranslation();
  const isMine = useUserId() === comment.userId;
  return (
    <Card style={{ gap: 2, paddingTop: 8 }}>
      <Row>
        <Byline author={comment.author} at={comment.createdAt} />
        {isMine && <DeleteButton label={t('post.deleteComment')} onDelete={() => deleteComment(comment.id)} />}
      </Row>
      <Text selectable>{comment.text}</Text>
    </Card>
  );
}

function Post({ post }) {
  const { t } = useTranslation();
  return (
    <>
      <PagedList
        query={useInfiniteQuery(commentsQuery(post.id))}
        render={(comment) => <Comment comment={comment} />}
        empty={<Text tone="soft">{t('post.noComments')}</Text>}
        bottom={0}
        header={
          <>
            {post.status === 'hidden' && <Banner icon="eye-off-outline" text={t('post.hiddenBody')} />}
            <PostHeading post={post} />
            <Text type="heading" role="heading" aria-level={2}>
              {post.title}
            </Text>
            {post.body !== '' && <Text selectable>{post.body}</Text>}
            <PhotoStrip urls={post.photoUrls} side={90} />
            {post.meetupAt && <Meetup post={post} />}
            {post.recipe && <Recipe recipe={post.recipe} />}
            <Section
              title={t('post.comments', { count: post.commentCount })}
              action={<LikeButton of={post} onChange={(liked) => likePost(post.id, liked)} />}
            />
          </>
        }
      />
      <SendBar
        label={t('post.comment')}
        schema={commentSchema}
        onSend={(comment) => addComment(post.id, comment).then(() => toast(t('post.commented')))}
      />
    </>
  );
}

export function PostScreen({ route }) {
  const { t } = useTranslation();
  const query = useQuery(postQuery(route.params.id));
  return (
    <Screen title={t('post.title')} actions={query.data && <PostActions post={query.data} />}>
      <Loaded query={query}>{(post) => <Post post={post} />}</Loaded>
    </Screen>
  );
}
