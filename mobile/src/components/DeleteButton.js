import { useTranslation } from 'react-i18next';
import { useWrite } from '../hooks/useWrite';
import { askFirst, IconButton } from './ui';

export function DeleteButton({ label, onDelete }) {
  const { t } = useTranslation();
  const [remove, busy] = useWrite(onDelete);
  const ask = () => askFirst({ title: label, body: t('kit.noUndo'), action: t('kit.delete') }, remove);
  return <IconButton icon="trash-outline" tone="soft" label={label} busy={busy} onPress={ask} />;
}
