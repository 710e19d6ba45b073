import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useDraftGuard, useForm } from '../hooks/useForm';
import { Field, Footer, IconButton, Input, Row } from './ui';

const LETTERS_PER_ROW = 22;

/** Up to four. A Chinese character is as wide as two letters. */
function rowsFor(text) {
  const widths = text.split('\n').map((line) => line.replace(/[^ -~]/g, '..').length);
  return Math.min(
    4,
    widths.reduce((rows, width) => rows + 1 + Math.floor(width / LETTERS_PER_ROW), 0),
  );
}

/** The box under comments or a chat. Its text is cleared only once `onSend` has succeeded. */
export function SendBar({ label, schema, onSend, leading }) {
  const { t } = useTranslation();
  const attempt = useRef(null);
  const form = useForm({
    schema,
    initialValues: { text: '' },
    async save({ text }, { setFormikState }) {
      // The same words sent again after a lost reply keep their id, so they are stored once.
      if (attempt.current?.text !== text) attempt.current = { id: randomUUID(), text };
      await onSend(attempt.current);
      attempt.current = null;
      // What was typed meanwhile stays.
      setFormikState((state) => ({
        ...state,
        submitCount: 0,
        values: { text: state.values.text.replace(text, '').trimStart() },
      }));
    },
  });
  useDraftGuard(form);
  const field = form.field('text');

  return (
    <Footer>
      <Row style={{ alignItems: 'flex-end' }}>
        {leading}
        <Field fill error={field.error}>
          <Input multiline rows={rowsFor(field.value)} label={label} placeholder={label} {...field} />
        </Field>
        <IconButton
          filled
          icon="arrow-up"
          label={t('kit.send')}
          busy={form.isSubmitting}
          disabled={field.value.trim() === ''}
          onPress={form.submit}
        />
      </Row>
    </Footer>
  );
}
