import { check, inLanguage } from '@hopward/common/validation';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { getIn, setIn, useFormik } from 'formik';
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

/** Formik, checked by the schema that the server uses, behind the write gate. `save` gets the parsed values. */
export function useForm({ schema, initialValues, save, ...gate }) {
  const { t, i18n } = useTranslation();
  const [onSubmit] = useWrite((values, formik) => save(check(schema, values).data, formik), {
    ...gate,
    onError: showRefusal,
  });
  const validate = (values) => nested(inLanguage(check(schema, values).problems ?? {}, i18n.language));
  const formik = useFormik({ initialValues, validate, onSubmit });

  return {
    ...formik,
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
  usePreventRemove(form.dirty && !form.isSubmitting, ({ data }) =>
    askFirst({ title: t('kit.discardTitle'), action: t('kit.discard'), cancel: t('kit.keepEditing') }, () =>
      navigation.dispatch(data.action),
    ),
  );
}
