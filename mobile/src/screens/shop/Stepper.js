import { ORDER_LIMITS } from '@hopward/common/schemas/shop';
import { useTranslation } from 'react-i18next';
import { IconButton, Row, Text } from '../../components/ui';
import { RADIUS, useColours } from '../../theme';

/** How many of a product. When it is `removable`, going below one takes it away. */
export function Stepper({ product: { title: name, stock, limitPerUser }, value, onChange, removable }) {
  const { t } = useTranslation();
  const most = Math.min(stock, limitPerUser ?? Infinity, ORDER_LIMITS.qty);
  const removes = removable && value === 1;
  return (
    <Row gap={0} style={{ marginLeft: 'auto', borderRadius: RADIUS.round, backgroundColor: useColours().well }}>
      <IconButton
        icon={removes ? 'trash-outline' : 'remove'}
        label={t(removes ? 'kit.remove' : 'shop.fewer', { name })}
        disabled={value === 1 && !removable}
        onPress={() => onChange(value - 1)}
      />
      <Text type="figure" centred accessibilityLiveRegion="polite" style={{ minWidth: 22 }}>
        {value}
      </Text>
      <IconButton
        icon="add"
        label={t('shop.more', { name })}
        disabled={value >= most}
        onPress={() => onChange(value + 1)}
      />
    </Row>
  );
}
