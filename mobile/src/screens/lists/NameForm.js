import { listName } from '@hopward/common/schemas/list';
import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';
import { Button, closeSheet, openSheet, TextField } from '../../components/ui';
import { useForm } from '../../hooks/useForm';
import { i18n } from '../../i18n';
import { editList } from './queue';

function NameForm({ name = '', onName }) {
  const { t } = useTranslation();
  const form = useForm({
    worksOffline: true,
    schema: listName,
    initialValues: { name },
    save(named) {
      onName(named.name);
      closeSheet();
    },
  });
  return (
    <>
      <TextField autoFocus label={t('list.name')} onSubmitEditing={form.submit} {...form.field('name')} />
      <Button title={t('kit.save')} onPress={form.submit} />
    </>
  );
}

/** Asks for a name and makes the list, with a first `beer` if there is one. */
export function askForNewList(beer) {
  function create(name) {
    const id = randomUUID();
    editList({ kind: 'create', id, name });
    if (beer) editList({ kind: 'add', id, beer });
  }
  openSheet(i18n.t('list.new'), <NameForm onName={create} />);
}

export const askToRename = ({ id, name }) =>
  openSheet(
    i18n.t('list.rename'),
    <NameForm name={name} onName={(next) => editList({ kind: 'rename', id, name: next })} />,
  );
