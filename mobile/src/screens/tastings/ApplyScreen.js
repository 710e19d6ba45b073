import { application } from '@hopward/common/schemas/tasting';
import { useTranslation } from 'react-i18next';
import { Button, Page, Screen, TextField } from '../../components/ui';
import { useDraftGuard, useForm } from '../../hooks/useForm';
import { AddressChoice, hasAddress, useAddressChoice } from '../addresses/AddressChoice';
import { applyFor } from './queries';

const schema = application.pick({ reason: true });

export function ApplyScreen({ route, navigation }) {
  const { t } = useTranslation();
  const address = useAddressChoice();
  const form = useForm({
    schema,
    initialValues: { reason: '' },
    save: ({ reason }) => applyFor(route.params.id, { reason, addressId: address.value }),
    leave: navigation.goBack,
  });
  useDraftGuard(form);

  return (
    <Screen title={t('tasting.apply')}>
      <Page
        footer={
          <Button
            title={t('tasting.send')}
            busy={form.isSubmitting}
            onPress={() => hasAddress(address) && form.submit()}
          />
        }
      >
        <TextField multiline label={t('tasting.reason')} hint={t('tasting.reasonHint')} {...form.field('reason')} />
        <AddressChoice {...address} />
      </Page>
    </Screen>
  );
}
