import { useTranslation } from 'react-i18next';
import { useDraftGuard, useForm } from '../hooks/useForm';
import { Field, Footer, IconButton, Input, Row } from './ui';

/** The box under comments or a chat. Its text is cleared only once `onSend` has succeeded. */
export function SendBar({ label, schema, onSend, leading }) {
  const { t } = useTranslation();
  const form = useForm({
    schema,
    initialValues: { text: '' },
    async save(values, { resetForm }) {
      await onSend(values);
      resetForm();
    },
  });
  useDraftGuard(form);
  const field = form.field('text');

  return (
    <Footer>
      <Row style={{ alignItems: 'flex-end' }}>
        {leading}
        <Field fill error={field.error}>
          <Input
            multiline
            rows={Math.min(4, 1 + Math.floor(field.value.length / 24))}
            label={label}
            placeholder={label}
            {...field}
          />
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
