import { codeAnswer, codeRequest } from '@hopward/common/schemas/account';
import { useState } from 'react';
import { api, setToken } from '../api';
import { TextField } from '../kit/fields';
import { Form } from '../kit/Form';
import { Brand } from '../kit/Page';

export function SignIn() {
  const [sent, setSent] = useState(false);

  async function save(answer, formik) {
    if (!sent) {
      await api.post('/auth/code', answer).catch((error) => error.code === 'code_just_sent' || Promise.reject(error));
      formik.resetForm({ values: { ...answer, code: '' } });
      return setSent(true);
    }
    const { token, user } = await api.post('/auth/verify', answer);
    if (!user.isOperator)
      throw new Error('This account is not an operator. Add it with: npm run operator:add -- EMAIL');
    setToken(token);
  }

  return (
    <main className="sign-in">
      <Brand />
      <h1>Sign in</h1>
      <Form
        schema={(sent ? codeAnswer : codeRequest).email}
        initialValues={{ email: '', code: '' }}
        save={save}
        submit={sent ? 'Sign in' : 'Send code'}
        beside={
          sent && (
            <button type="button" onClick={() => setSent(false)}>
              Start again
            </button>
          )
        }
      >
        <TextField name="email" label="E-mail address" inputMode="email" autoComplete="email" readOnly={sent} wide />
        {sent && (
          <TextField
            name="code"
            label="6-digit code"
            hint="We e-mailed it. It works for 10 minutes."
            inputMode="numeric"
            autoComplete="one-time-code"
            autoFocus
            wide
          />
        )}
      </Form>
    </main>
  );
}
