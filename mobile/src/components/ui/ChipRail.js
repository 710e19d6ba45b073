import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { MARGIN, themed } from '../../theme';
import { Icon } from './Icon';
import { Row } from './Layout';

/** A row of chips that scrolls sideways, out to the screen's edges. An arrow shows that there are more, until it is scrolled. */
export function ChipRail({ children, ...rest }) {
  const styles = useStyles();
  const [room, setRoom] = useState(Infinity);
  const [needed, setNeeded] = useState(0);
  const [scrolled, setScrolled] = useState(false);
  return (
    <View style={styles.rail} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width)}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        onContentSizeChange={(width) => setNeeded(width)}
        onScroll={({ nativeEvent }) => setScrolled(nativeEvent.contentOffset.x > 0)}
      >
        <Row gap={6} style={styles.chips} {...rest}>
          {children}
        </Row>
      </ScrollView>
      {needed - MARGIN > room && !scrolled && (
        <View style={styles.more}>
          <Icon name="chevron-forward" size={14} tone="amberText" />
        </View>
      )}
    </View>
  );
}

// The padding leaves room for the chips' shadows, and the margins take it back.
const useStyles = themed((colours) => ({
  rail: { justifyContent: 'center', marginHorizontal: -MARGIN, marginVertical: -10 },
  chips: { paddingHorizontal: MARGIN, paddingVertical: 10 },
  more: {
    position: 'absolute',
    right: 0,
    paddingVertical: 8,
    paddingLeft: 3,
    borderTopLeftRadius: 15,
    borderBottomLeftRadius: 15,
    backgroundColor: colours.amberWash,
    pointerEvents: 'none',
  },
}));
