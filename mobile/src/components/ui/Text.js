import { Text as NativeText } from 'react-native';
import { TYPE, useColours } from '../../theme';

// The display face has no Chinese, and the face that a system falls back to is not bold.
const CHINESE = /[\u3400-\u9fff]/;
const SYSTEM_BOLD = { fontWeight: '700' };

/** `type` is a key of TYPE and `tone` a colour token. `fill` takes the room left in a row. */
export function Text({ type = 'body', tone = 'text', centred, fill, lines, style, ...rest }) {
  const colours = useColours();
  const { fontFamily, ...size } = TYPE[type];
  const face = fontFamily && (CHINESE.test(rest.children) ? SYSTEM_BOLD : { fontFamily });
  return (
    <NativeText
      numberOfLines={lines}
      style={[
        size,
        face,
        { color: colours[tone], flexShrink: 1 },
        centred && { textAlign: 'center' },
        fill && { flex: 1 },
        style,
      ]}
      {...rest}
    />
  );
}
