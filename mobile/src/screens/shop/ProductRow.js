import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { BeerPicture } from '../../components/beers/BeerPicture';
import { GlyphPicture, ItemCard, Tag, Text } from '../../components/ui';
import { writePrice } from '../../lib/prices';

const FEW = 10;

export function ProductPicture({ product: { photoUrl, beer }, side }) {
  if (!beer) return <GlyphPicture url={photoUrl} icon="gift" side={side} />;
  return <BeerPicture beer={{ ...beer, photoUrl: photoUrl ?? beer.photoUrl }} side={side} />;
}

export function Availability({ product: { active, stock, limitPerUser } }) {
  const { t } = useTranslation();
  if (!active || stock === 0) return <Tag kind="danger" title={t(active ? 'shop.soldOut' : 'shop.offSale')} />;
  return (
    <>
      {stock <= FEW && <Tag title={t('shop.left', { stock })} />}
      {limitPerUser && <Tag title={t('shop.limit', { limitPerUser })} />}
    </>
  );
}

/** Opens the product, unless it holds a control of its own as `children`. */
export function ProductRow({ product, children }) {
  const navigation = useNavigation();
  return (
    <ItemCard
      picture={<ProductPicture product={product} side={68} />}
      title={product.title}
      onPress={children ? undefined : () => navigation.navigate('Product', { id: product.id })}
    >
      <Text type="figure" tone="amberText" style={{ marginRight: 4 }}>
        {writePrice(product.priceFen, product.pointsCost)}
      </Text>
      <Availability product={product} />
      {children}
    </ItemCard>
  );
}
