import { check, inLanguage } from '@hopward/common/validation';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { getIn, setIn, useFormik } from 'formik';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { askFirst } from '../components/ui/askFirst';
import { toast } from '../components/ui/Toasts';
import { showFailure, useWrite } from './useWrite';

const nested = (fields) => Object.entries(fields).reduce((errors, [path, message]) => setIn(errors, path, message), {});

function showRefusal(error, values, formik) {
  const fields = Object.entries(error.fields ?? {});
  if (fields.length === 0) return showFailure(error);
  formik.setErrors(nested(error.fields));
  toast(fields[0][1], 'danger');
}

/**
 * Formik, checked by the schema that the server uses, behind the write gate. `save` gets the parsed values, and then
 * `leave` gets its result, unless the user has left already.
 */
export function useForm({ schema, initialValues, save, leave, ...gate }) {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const saved = useRef(false);

  async function write(values, formik) {
    const result = await save(check(schema, values).data, formik);
    if (!leave || !navigation.isFocused()) return;
    saved.current = true;
    leave(result);
  }
  const [onSubmit] = useWrite(write, { ...gate, onError: showRefusal });
  const validate = (values) => nested(inLanguage(check(schema, values).problems ?? {}, i18n.language));
  const formik = useFormik({ initialValues, validate, onSubmit });

  return {
    ...formik,
    isSaved: () => saved.current,
    submit() {
      // The field at fault may be scrolled out of sight.
      if (check(schema, formik.values).problems) toast(t('kit.checkFields'), 'danger');
      return formik.submitForm();
    },
    /** The props of the kit's fields. */
    field: (path) => ({
      value: getIn(formik.values, path),
      error: formik.submitCount > 0 ? getIn(formik.errors, path) : undefined,
      onChange: (value) => formik.setFieldValue(path, value),
    }),
  };
}

/** Asks before the screen closes on a form that has unsaved changes. */
export function useDraftGuard(form) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  usePreventRemove(form.dirty, ({ data }) => {
    const proceed = () => navigation.dispatch(data.action);
    if (form.isSaved()) proceed();
    else askFirst({ title: t('kit.discardTitle'), action: t('kit.discard'), cancel: t('kit.keepEditing') }, proceed);
  });
}
