import { profile } from '@hopward/common/schemas/account';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, Loaded, OnePhotoField, Page, Screen, SignInNotice, TextField } from '../../components/ui';
import { useDraftGuard, useForm } from '../../hooks/useForm';
import { queryClient } from '../../queryClient';
import { useUserId } from '../../state/session';
import { changeAccount, useMe } from './queries';

function ProfileForm({ me: { nickname, avatarUrl } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useForm({
    schema: profile,
    initialValues: { nickname, avatarUrl },
    async save(change) {
      await changeAccount(change);
      // The name and picture stand beside everything the user wrote.
      queryClient.invalidateQueries();
    },
    leave: navigation.goBack,
  });
  useDraftGuard(form);

  return (
    <Page footer={<Button title={t('kit.save')} busy={form.isSubmitting} onPress={form.submit} />}>
      <TextField label={t('account.nickname')} hint={t('account.nicknameHint')} {...form.field('nickname')} />
      <OnePhotoField label={t('account.avatar')} {...form.field('avatarUrl')} />
    </Page>
  );
}

export function ProfileScreen() {
  const { t } = useTranslation();
  const me = useMe();
  return (
    <Screen title={t(me.data?.profileComplete ? 'account.editProfile' : 'account.profileSetup')}>
      {useUserId() ? <Loaded query={me}>{(data) => <ProfileForm me={data} />}</Loaded> : <SignInNotice />}
    </Screen>
  );
}
