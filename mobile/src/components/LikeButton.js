import { useTranslation } from 'react-i18next';
import { useWrite } from '../hooks/useWrite';
import { Chip } from './ui';

export function LikeButton({ of: { liked, likes }, onChange }) {
  const { t } = useTranslation();
  const [toggle] = useWrite(() => onChange(!liked));
  return (
    <Chip
      role="checkbox"
      icon={liked ? 'heart' : 'heart-outline'}
      title={String(likes)}
      label={t('kit.like', { likes })}
      selected={liked}
      onPress={toggle}
    />
  );
}
