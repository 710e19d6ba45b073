import { useTranslation } from 'react-i18next';
import { Button, Menu, MenuRow } from '../../components/ui';
import { useNow } from '../../hooks/useNow';
import { useWrite } from '../../hooks/useWrite';
import { writeMoment } from '../../lib/dates';
import { useUserId } from '../../state/session';
import { setJoined } from './queries';

export function Meetup({ post: { id, userId: hostId, meetupAt, meetupPlace, joinedIds, joinedCount, capacity } }) {
  const { t } = useTranslation();
  const userId = useUserId();
  const isOver = Date.parse(meetupAt) <= useNow();
  const isFull = joinedCount >= capacity;
  const hasJoined = joinedIds.includes(userId);
  const [toggle, busy] = useWrite(() => setJoined(id, !hasJoined));

  const standing = (isOver && 'over') || (userId === hostId && 'host') || (hasJoined && 'going') || (isFull && 'full');
  const button = (
    <Button
      kind={hasJoined ? 'secondary' : 'primary'}
      title={t(hasJoined ? 'post.leave' : 'post.join')}
      disabled={isOver || (isFull && !hasJoined)}
      busy={busy}
      onPress={toggle}
    />
  );
  return (
    <Menu>
      <MenuRow icon="calendar-outline" title={writeMoment(meetupAt)} />
      <MenuRow icon="location-outline" title={meetupPlace} />
      <MenuRow
        icon="people-outline"
        title={t('post.joined', { joinedCount, capacity })}
        detail={standing && t(`post.standing.${standing}`)}
        trailing={userId !== hostId && button}
      />
    </Menu>
  );
}
