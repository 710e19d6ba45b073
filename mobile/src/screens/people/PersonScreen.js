import { useNavigation } from '@react-navigation/native';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import {
  askFirst,
  Avatar,
  Button,
  Column,
  Figures,
  Loaded,
  Notice,
  PagedList,
  Row,
  Screen,
  Text,
} from '../../components/ui';
import { useWrite } from '../../hooks/useWrite';
import { useUserId } from '../../state/session';
import { openChat } from '../chat/queries';
import { PostCard } from '../community/PostCard';
import { feedQuery } from '../community/queries';
import { personQuery, setTie } from './queries';

function Ties({ person: { id, following } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [follow, changing] = useWrite(() => setTie(id, 'follow', !following));
  const [chat, opening] = useWrite(async () => navigation.navigate('Chat', { id: (await openChat(id)).id }));
  return (
    <Row>
      <Button
        kind={following ? 'secondary' : 'primary'}
        title={t(following ? 'people.unfollow' : 'people.follow')}
        busy={changing}
        onPress={follow}
        style={{ flex: 1 }}
      />
      <Button kind="secondary" title={t('chat.message')} busy={opening} onPress={chat} style={{ flex: 1 }} />
    </Row>
  );
}

function BlockButton({ person: { id, nickname, blocked } }) {
  const { t } = useTranslation();
  const [toggle, busy] = useWrite(() => setTie(id, 'block', !blocked));
  const ask = () =>
    askFirst(
      { title: t('people.blockTitle', { nickname }), body: t('people.blockBody'), action: t('people.block') },
      toggle,
    );
  return (
    <Button
      kind="quiet"
      title={t(blocked ? 'people.unblock' : 'people.block')}
      busy={busy}
      onPress={blocked ? toggle : ask}
    />
  );
}

export function PersonScreen({ route }) {
  const { t } = useTranslation();
  const { id } = route.params;
  const query = useQuery(personQuery(id));
  const posts = useInfiniteQuery(feedQuery({ author: id }));
  const isOther = useUserId() !== id;

  const header = (person) => (
    <>
      <Column style={{ alignItems: 'center' }}>
        <Avatar person={person} side={80} />
        <Text type="heading" role="heading" aria-level={2} centred>
          {person.nickname}
        </Text>
      </Column>
      <Figures
        figures={[
          { value: person.followingCount, label: t('people.circles.following') },
          { value: person.followerCount, label: t('people.circles.followers') },
        ]}
      />
      {isOther && !person.blocked && <Ties person={person} />}
    </>
  );

  return (
    <Screen title={t('people.profile')} actions={isOther && query.data && <BlockButton person={query.data} />}>
      <Loaded query={query}>
        {(person) => (
          <PagedList
            query={posts}
            header={header(person)}
            render={(post) => <PostCard post={post} />}
            empty={
              person.blocked ? (
                <Notice icon="ban-outline" title={t('people.circles.blocked')} body={t('people.blockBody')} />
              ) : (
                <Notice icon="chatbox-outline" title={t('post.none')} />
              )
            }
          />
        )}
      </Loaded>
    </Screen>
  );
}
