import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/ui';
import { useCapabilities } from '../account/queries';
import { useCartItems } from './queries';

export function CartButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const units = useCartItems().reduce((sum, { qty }) => sum + qty, 0);
  return (
    useCapabilities().payments && (
      <IconButton
        icon="cart-outline"
        count={units}
        label={t('shop.openCart', { units })}
        onPress={() => navigation.navigate('Cart')}
      />
    )
  );
}
