import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Loaded, Menu, MenuRow, Section, toast } from '../../components/ui';
import { i18n } from '../../i18n';
import { addressesQuery } from './queries';

/** An address as the props of a row. */
export const addressRow = ({ name, phone, region, line }) => ({
  title: `${region} ${line}`,
  detail: `${name} · ${phone.replace(/^\+86(?=1\d{10}$)/, '')}`,
});

/** The props of AddressChoice. Its `value` starts as the default address, and moves to one that is added meanwhile. */
export function useAddressChoice() {
  const query = useQuery(addressesQuery);
  const [{ chosen, beforeAdding }, setChoice] = useState({});
  const ids = query.data?.items.map(({ id }) => id) ?? [];
  const value =
    (beforeAdding && ids.find((id) => !beforeAdding.includes(id))) ?? ids.find((id) => id === chosen) ?? ids[0];
  return {
    query,
    value,
    onChange: (id) => setChoice({ chosen: id }),
    onAdd: () => setChoice({ chosen: value, beforeAdding: ids }),
  };
}

/** Says so when there is none. */
export function hasAddress({ value }) {
  if (!value) toast(i18n.t('address.needed'), 'danger');
  return Boolean(value);
}

export function AddressChoice({ query, value, onChange, onAdd }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function add() {
    onAdd();
    navigation.navigate('Address', { id: 'new' });
  }

  return (
    <Loaded query={query}>
      {({ items }) => (
        <Section title={t('address.deliverTo')}>
          {items.length > 0 && (
            <Menu role="radiogroup">
              {items.map((address) => (
                <MenuRow
                  key={address.id}
                  {...addressRow(address)}
                  checked={address.id === value}
                  onPress={() => onChange(address.id)}
                />
              ))}
            </Menu>
          )}
          <Button kind="secondary" icon="add" title={t('address.new')} onPress={add} />
        </Section>
      )}
    </Loaded>
  );
}
