import { useTranslation } from 'react-i18next';
import { Button, Loaded, Menu, MenuRow, openSheet } from '../../components/ui';
import { useGuestGate } from '../../hooks/useWrite';
import { holds } from './edits';
import { askForNewList } from './NameForm';
import { editList, useLists } from './queue';

function AddToList({ beer }) {
  const { t } = useTranslation();
  const toggle = (list) =>
    editList(
      holds(list, beer.id) ? { kind: 'remove', id: list.id, beerId: beer.id } : { kind: 'add', id: list.id, beer },
    );
  return (
    <Loaded query={useLists()}>
      {(lists) => (
        <>
          {lists.length > 0 && (
            <Menu>
              {lists.map((list) => (
                <MenuRow
                  key={list.id}
                  role="checkbox"
                  title={list.name}
                  detail={t('list.items', { count: list.items.length })}
                  checked={holds(list, beer.id)}
                  onPress={() => toggle(list)}
                />
              ))}
            </Menu>
          )}
          <Button kind="secondary" icon="add" title={t('list.new')} onPress={() => askForNewList(beer)} />
        </>
      )}
    </Loaded>
  );
}

export function useAddToList({ id, name, brewery, style, abv, photoUrl, status, avgOverall }) {
  const { t } = useTranslation();
  const isSignedIn = useGuestGate();
  return () =>
    isSignedIn() &&
    openSheet(t('list.add'), <AddToList beer={{ id, name, brewery, style, abv, photoUrl, status, avgOverall }} />);
}
