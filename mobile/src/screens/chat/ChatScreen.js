import { messageText } from '@hopward/common/schemas/chat';
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { nameOf } from '../../components/Byline';
import { SendBar } from '../../components/SendBar';
import { Column, IconButton, Loaded, Notice, PagedList, PhotoStrip, Screen, Text } from '../../components/ui';
import { usePhotos } from '../../hooks/usePhotos';
import { useWrite } from '../../hooks/useWrite';
import { writeMoment } from '../../lib/dates';
import { RADIUS, themed } from '../../theme';
import { chatQuery, markRead } from './queries';
import { sendMessage } from './socket';
import { useMessages } from './useMessages';

const A_PAUSE_MS = 10 * 60_000;

function Bubble({ message, earlier, isMine }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { createdAt, imageUrl, text, failure } = message;
  const followsPause = createdAt && (!earlier || Date.parse(createdAt) - Date.parse(earlier.createdAt) > A_PAUSE_MS);
  return (
    <Column gap={4} style={{ alignItems: isMine ? 'flex-end' : 'flex-start' }}>
      {followsPause && (
        <Text type="small" tone="soft" style={styles.time}>
          {writeMoment(createdAt)}
        </Text>
      )}
      {imageUrl ? (
        <PhotoStrip urls={[imageUrl]} side={130} />
      ) : (
        <View testID="message" style={[styles.bubble, isMine && styles.mine]}>
          <Text selectable tone={isMine ? 'onAmber' : 'text'}>
            {text}
          </Text>
        </View>
      )}
      {!createdAt && (
        <Text type="small" tone={failure ? 'danger' : 'soft'}>
          {failure ? t('chat.notSent', { failure }) : t('chat.sending')}
        </Text>
      )}
    </Column>
  );
}

function Conversation({ chat: { id: chatId, other } }) {
  const { t } = useTranslation();
  const { history, messages } = useMessages(chatId);
  const { pick, upload } = usePhotos();
  const [sendPhoto, uploading] = useWrite(async () => {
    for (const photo of await pick(1))
      sendMessage({ chatId, imageUrl: await upload(photo, { path: `/chats/${chatId}/media` }) });
  });

  const readTo = useIsFocused() && messages.find(({ from }) => from === other.id)?.seq;
  useEffect(() => {
    // If this is lost, the chat only shows as unread until it is next opened.
    if (readTo) markRead(chatId, readTo).catch(() => {});
  }, [chatId, readTo]);

  return (
    <>
      <Column fill>
        {messages.length > 0 ? (
          <PagedList
            inverted
            query={history}
            items={messages}
            onRefresh={undefined}
            render={(message, i) => (
              <Bubble message={message} earlier={messages[i + 1]} isMine={message.from !== other.id} />
            )}
          />
        ) : (
          <Loaded query={history}>{() => <Notice icon="chatbubbles-outline" title={t('chat.sayHello')} />}</Loaded>
        )}
      </Column>
      {!other.deleted && (
        <SendBar
          label={t('chat.message')}
          schema={messageText}
          onSend={(message) => sendMessage({ ...message, chatId })}
          leading={<IconButton icon="image-outline" label={t('chat.sendPhoto')} busy={uploading} onPress={sendPhoto} />}
        />
      )}
    </>
  );
}

export function ChatScreen({ route, navigation }) {
  const { t } = useTranslation();
  const query = useQuery(chatQuery(route.params.id));
  const other = query.data?.other;
  return (
    <Screen
      title={other ? nameOf(other) : t('chat.title')}
      actions={
        other &&
        !other.deleted && (
          <IconButton
            icon="person-outline"
            label={t('people.profile')}
            onPress={() => navigation.navigate('Person', { id: other.id })}
          />
        )
      }
    >
      <Loaded query={query}>{(chat) => <Conversation key={chat.id} chat={chat} />}</Loaded>
    </Screen>
  );
}

const useStyles = themed((colours) => ({
  time: { alignSelf: 'center', marginVertical: 6 },
  bubble: {
    maxWidth: '82%',
    paddingHorizontal: 13,
    paddingVertical: 9,
    borderRadius: RADIUS.large,
    backgroundColor: colours.well,
  },
  mine: { backgroundColor: colours.amber },
}));
