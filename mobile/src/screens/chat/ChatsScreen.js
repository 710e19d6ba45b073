import { useInfiniteQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { nameOf } from '../../components/Byline';
import { Avatar, Column, Count, ItemCard, Notice, PagedList, Screen, Text } from '../../components/ui';
import { useNow } from '../../hooks/useNow';
import { writeAge } from '../../lib/dates';
import { chatsQuery } from './queries';

export function ChatsScreen({ navigation }) {
  const { t } = useTranslation();
  const now = useNow();
  return (
    <Screen title={t('chat.title')}>
      <PagedList
        query={useInfiniteQuery(chatsQuery)}
        empty={<Notice icon="chatbubbles-outline" title={t('chat.none')} body={t('chat.noneBody')} />}
        render={({ id, other, lastText, lastAt, unread }) => (
          <ItemCard
            picture={<Avatar person={other} side={48} />}
            title={nameOf(other)}
            detail={lastText ?? t('chat.photo')}
            onPress={() => navigation.navigate('Chat', { id })}
            trailing={
              <Column gap={4} style={{ alignItems: 'flex-end' }}>
                <Text type="small" tone="soft">
                  {writeAge(lastAt, now)}
                </Text>
                <Count value={unread} />
              </Column>
            }
          />
        )}
      />
    </Screen>
  );
}
