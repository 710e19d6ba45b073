import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Button, ItemCard, Loaded, Notice, Page, Screen, Tag } from '../../components/ui';
import { addressRow } from './AddressChoice';
import { addressesQuery } from './queries';

export function AddressesScreen({ navigation }) {
  const { t } = useTranslation();
  const open = (id) => () => navigation.navigate('Address', { id });
  return (
    <Screen title={t('account.mine.Addresses')}>
      <Loaded query={useQuery(addressesQuery)}>
        {({ items }) => (
          <Page footer={<Button icon="add" title={t('address.new')} onPress={open('new')} />}>
            {items.length === 0 && (
              <Notice icon="home-outline" title={t('address.none')} body={t('address.noneBody')} />
            )}
            {items.map((address) => (
              <ItemCard key={address.id} {...addressRow(address)} onPress={open(address.id)}>
                {address.isDefault && <Tag kind="amber" title={t('address.default')} />}
              </ItemCard>
            ))}
          </Page>
        )}
      </Loaded>
    </Screen>
  );
}
