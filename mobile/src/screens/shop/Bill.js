import { useTranslation } from 'react-i18next';
import { Menu, MenuRow, Text } from '../../components/ui';
import { writeTotal } from '../../lib/prices';

/** `lines` are `{ title, qty, priceFen, pointsCost }`. */
export function Bill({ lines }) {
  const { t } = useTranslation();
  return (
    <Menu>
      {lines.map((line, i) => (
        <MenuRow key={i} title={line.title} detail={`× ${line.qty}`} value={writeTotal([line])} />
      ))}
      <MenuRow title={t('shop.total')} trailing={<Text type="heading">{writeTotal(lines)}</Text>} />
    </Menu>
  );
}
