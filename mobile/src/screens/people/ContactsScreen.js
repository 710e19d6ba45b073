import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, List, Notice, Screen } from '../../components/ui';
import { useDevice } from '../../hooks/useDevice';
import { useWrite } from '../../hooks/useWrite';
import { PersonCard } from './PersonCard';
import { matchContacts } from './queries';

export function ContactsScreen() {
  const { t } = useTranslation();
  const { contacts, links } = useDevice();
  const [{ stage, people = [] }, setOutcome] = useState({ stage: 'before' });
  const [find, busy] = useWrite(async () =>
    setOutcome(
      (await contacts.askPermission())
        ? { stage: 'done', people: await matchContacts(await contacts.numbers()) }
        : { stage: 'denied' },
    ),
  );

  return (
    <Screen title={t('people.findContacts')}>
      <List
        items={people}
        render={(person) => <PersonCard person={person} />}
        empty={
          <Notice
            icon="book-outline"
            title={t(`people.contacts.${stage}`)}
            body={t(`people.contactsBody.${stage}`)}
            action={stage !== 'done' && { title: t('people.readContacts'), busy, onPress: find }}
          >
            {stage === 'denied' && <Button kind="quiet" title={t('kit.openSettings')} onPress={links.openSettings} />}
          </Notice>
        }
      />
    </Screen>
  );
}
