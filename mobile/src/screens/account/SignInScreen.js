import { codeAnswer, codeRequest } from '@hopward/common/schemas/account';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '../../api';
import { Button, Page, Screen, Segments, Text, TextField } from '../../components/ui';
import { useForm } from '../../hooks/useForm';
import { useNow } from '../../hooks/useNow';
import { useWrite } from '../../hooks/useWrite';
import { beginSession } from '../../state/session';
import { useCapabilities } from './queries';

const RESEND_AFTER_S = 60;

const KEYBOARDS = {
  email: { inputMode: 'email', autoComplete: 'email', autoCapitalize: 'none', autoCorrect: false },
  phone: { inputMode: 'tel', autoComplete: 'tel' },
};

function Resend({ sentAt, onPress }) {
  const { t } = useTranslation();
  const seconds = Math.min(RESEND_AFTER_S, RESEND_AFTER_S - Math.floor((useNow(1000) - sentAt) / 1000));
  const [resend, busy] = useWrite(onPress, { forGuests: true });
  return (
    <Button
      kind="quiet"
      title={seconds > 0 ? t('account.resendIn', { seconds }) : t('account.resend')}
      disabled={seconds > 0}
      busy={busy}
      onPress={resend}
    />
  );
}

async function askForCode(recipient) {
  // A code sent a moment ago still works, so that refusal also leads on to typing it.
  await api.post('/auth/code', recipient).catch((error) => error.code === 'code_just_sent' || Promise.reject(error));
  return { recipient, at: Date.now() };
}

export function SignInScreen({ navigation }) {
  const { t } = useTranslation();
  const { phoneSignIn } = useCapabilities();
  const [channel, setChannel] = useState('email');
  const [sent, setSent] = useState(null);

  const form = useForm({
    forGuests: true,
    schema: (sent ? codeAnswer : codeRequest)[channel],
    initialValues: { email: '', phone: '', code: '' },
    async save(answer, { resetForm }) {
      if (!sent) {
        setSent(await askForCode(answer));
        return resetForm({ values: { email: '', phone: '', code: '', ...answer } });
      }
      const session = await api.post('/auth/verify', answer);
      beginSession(session);
      if (session.user.profileComplete) navigation.goBack();
      else navigation.replace('Profile');
    },
  });

  return (
    <Screen title={t('account.signIn')}>
      <Page
        footer={
          <Button
            title={t(sent ? 'account.signIn' : 'account.sendCode')}
            busy={form.isSubmitting}
            onPress={form.submit}
          />
        }
      >
        {sent ? (
          <>
            <Text tone="soft">{t('account.codeSent', { to: sent.recipient[channel] })}</Text>
            <TextField
              autoFocus
              label={t('account.code')}
              inputMode="numeric"
              autoComplete="one-time-code"
              onSubmitEditing={form.submit}
              {...form.field('code')}
            />
            <Resend sentAt={sent.at} onPress={async () => setSent(await askForCode(sent.recipient))} />
            <Button kind="quiet" title={t(`account.change.${channel}`)} onPress={() => setSent(null)} />
          </>
        ) : (
          <>
            <Text tone="soft">{t('account.signInBody')}</Text>
            {phoneSignIn && (
              <Segments
                options={['email', 'phone']}
                titleOf={(each) => t(`account.channel.${each}`)}
                value={channel}
                onChange={setChannel}
              />
            )}
            <TextField
              key={channel}
              label={t(`account.recipient.${channel}`)}
              onSubmitEditing={form.submit}
              {...KEYBOARDS[channel]}
              {...form.field(channel)}
            />
          </>
        )}
      </Page>
    </Screen>
  );
}
