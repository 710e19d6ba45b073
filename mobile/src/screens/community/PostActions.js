import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { DeleteButton } from '../../components/DeleteButton';
import { Choices, IconButton, openSheet, toast } from '../../components/ui';
import { useWrite } from '../../hooks/useWrite';
import { useUserId } from '../../state/session';
import { deletePost, reportPost } from './queries';

/** Delete for the author, and Report for everyone else. */
export function PostActions({ post }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // Operators read the console in English.
  const [report] = useWrite((reason) =>
    reportPost(post.id, t(`post.reasons.${reason}`, { lng: 'en' })).then(() => toast(t('post.reported'))),
  );
  const reasons = (
    <Choices
      options={['spam', 'abuse', 'unsafe', 'other']}
      titleOf={(reason) => t(`post.reasons.${reason}`)}
      onChange={report}
    />
  );

  if (useUserId() === post.userId)
    return <DeleteButton label={t('post.delete')} onDelete={() => deletePost(post.id).then(navigation.goBack)} />;
  return (
    <IconButton
      icon="flag-outline"
      tone="soft"
      label={t('post.report')}
      onPress={() => openSheet(t('post.reportWhy'), reasons)}
    />
  );
}
