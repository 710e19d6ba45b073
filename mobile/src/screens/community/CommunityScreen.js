import { TOPICS } from '@hopward/common/schemas/post';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRail, IconButton, Notice, PagedList, Screen, Toolbar } from '../../components/ui';
import { useUnread } from '../chat/queries';
import { PostCard } from './PostCard';
import { feedQuery } from './queries';

export function CommunityScreen({ navigation }) {
  const { t } = useTranslation();
  const [topic, setTopic] = useState();
  const unread = useUnread();
  const compose = () => navigation.navigate('Compose', topic && { topic });

  return (
    <Screen
      title={t('kit.tabs.Community')}
      actions={
        <>
          <IconButton
            icon="people-outline"
            label={t('account.mine.Friends')}
            onPress={() => navigation.navigate('Friends')}
          />
          <IconButton
            icon="chatbubbles-outline"
            count={unread}
            label={t('chat.open', { count: unread })}
            onPress={() => navigation.navigate('Chats')}
          />
          <IconButton filled icon="add" label={t('post.new')} onPress={compose} />
        </>
      }
    >
      <Toolbar>
        <ChipRail role="radiogroup" aria-label={t('post.topic')}>
          {[undefined, ...TOPICS].map((each) => (
            <Chip
              key={each ?? 'all'}
              role="radio"
              title={t(`post.topics.${each ?? 'all'}`)}
              selected={each === topic}
              onPress={() => setTopic(each)}
            />
          ))}
        </ChipRail>
      </Toolbar>
      <PagedList
        key={topic}
        query={useInfiniteQuery(feedQuery({ topic }))}
        render={(post) => <PostCard post={post} />}
        empty={
          <Notice
            icon="chatbox-outline"
            title={t('post.none')}
            body={t('post.noneBody')}
            action={{ title: t('post.write'), onPress: compose }}
          />
        }
      />
    </Screen>
  );
}
