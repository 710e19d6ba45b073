import { addressForm } from '@hopward/common/schemas/shop';
import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { DeleteButton } from '../../components/DeleteButton';
import { Button, Loaded, Menu, Page, Screen, SwitchRow, TextField } from '../../components/ui';
import { useDraftGuard, useForm } from '../../hooks/useForm';
import { addressesQuery, deleteAddress, saveAddress } from './queries';

const BLANK = { name: '', phone: '', region: '', line: '', isDefault: false };

function AddressForm({ address = BLANK }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useForm({
    schema: addressForm,
    initialValues: address,
    save: (values) => saveAddress(address.id, values),
    leave: navigation.goBack,
  });
  useDraftGuard(form);
  return (
    <Page footer={<Button title={t('kit.save')} busy={form.isSubmitting} onPress={form.submit} />}>
      <TextField label={t('address.name')} autoComplete="name" {...form.field('name')} />
      <TextField label={t('account.recipient.phone')} inputMode="tel" autoComplete="tel" {...form.field('phone')} />
      <TextField label={t('address.region')} {...form.field('region')} />
      <TextField label={t('address.line')} autoComplete="street-address" {...form.field('line')} />
      {!address.isDefault && (
        <Menu>
          <SwitchRow title={t('address.makeDefault')} {...form.field('isDefault')} />
        </Menu>
      )}
    </Page>
  );
}

export function AddressScreen({ route, navigation }) {
  const { t } = useTranslation();
  const query = useQuery(addressesQuery);
  const address = query.data?.items.find(({ id }) => id === route.params.id);
  return (
    <Screen
      title={t(address ? 'address.edit' : 'address.new')}
      actions={
        address && (
          <DeleteButton
            label={t('address.delete')}
            onDelete={() => deleteAddress(address.id).then(navigation.goBack)}
          />
        )
      }
    >
      <Loaded query={query}>{() => <AddressForm address={address} />}</Loaded>
    </Screen>
  );
}
