import { useColours } from '../../theme';
import { Icon, Picture } from '../ui';

export const TYPE_ICONS = { bar: 'beer', restaurant_bar: 'restaurant', shop: 'bag-handle' };

export function VenuePicture({ venue, side, style }) {
  const tint = useColours().venue[venue.type];
  return (
    <Picture url={venue.photoUrl} side={side} tint={tint} style={style}>
      <Icon name={TYPE_ICONS[venue.type]} size={side ? side / 2 : 56} colour={tint} />
    </Picture>
  );
}
