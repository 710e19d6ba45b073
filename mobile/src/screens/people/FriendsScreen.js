import { useInfiniteQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice, PagedList, Screen, Segments, Toolbar } from '../../components/ui';
import { useCapabilities } from '../account/queries';
import { PersonCard } from './PersonCard';
import { circleQuery } from './queries';

export function FriendsScreen({ navigation }) {
  const { t } = useTranslation();
  const { phoneSignIn } = useCapabilities();
  const [circle, setCircle] = useState('following');
  return (
    <Screen
      title={t('account.mine.Friends')}
      actions={
        phoneSignIn && (
          <Button kind="quiet" title={t('people.findContacts')} onPress={() => navigation.navigate('Contacts')} />
        )
      }
    >
      <Toolbar>
        <Segments
          options={['following', 'followers', 'blocked']}
          titleOf={(each) => t(`people.circles.${each}`)}
          value={circle}
          onChange={setCircle}
        />
      </Toolbar>
      <PagedList
        query={useInfiniteQuery(circleQuery(circle))}
        render={(person) => <PersonCard person={person} />}
        empty={<Notice icon="people-outline" title={t('people.nobody')} body={t(`people.emptyCircle.${circle}`)} />}
      />
    </Screen>
  );
}
