import { POURS } from '@hopward/common/palette';
import { View } from 'react-native';
import { useColours } from '../../theme';
import { Picture } from '../ui';

const POUR_OF_STYLE = [
  [/stout|porter|schwarz|black|世涛|波特|黑/i, POURS.black],
  [/fruit|lambic|kriek|sour|果|酸/i, POURS.ruby],
  [/brown|dark|dunkel|bock|dubbel|quad|old ale|scot|棕|博克|双料|四料/i, POURS.brown],
  [/amber|red|bitter|barley|oktoberfest|vienna|琥珀|红/i, POURS.amber],
  [/wheat|weiz|wit|white|pils|lager|blond|小麦|皮尔森|拉格/i, POURS.straw],
];

/** The beer's photo, or a glass in the colour of its style. */
export function BeerPicture({ beer, side }) {
  const pour = POUR_OF_STYLE.find(([style]) => style.test(beer.style ?? ''))?.[1] ?? POURS.gold;
  const glass = {
    width: side * 0.4,
    height: side * 0.62,
    borderWidth: 1.5,
    borderColor: useColours().outline,
    borderRadius: side * 0.04,
    borderBottomLeftRadius: side * 0.14,
    borderBottomRightRadius: side * 0.14,
    overflow: 'hidden',
    backgroundColor: pour,
  };
  const shine = { width: side * 0.04, height: side * 0.28, margin: side * 0.06, borderRadius: side, opacity: 0.45 };
  return (
    <Picture url={beer.photoUrl} side={side}>
      <View style={glass}>
        <View style={{ height: side * 0.13, backgroundColor: POURS.foam }} />
        <View style={[shine, { backgroundColor: POURS.foam }]} />
      </View>
    </Picture>
  );
}
