import { ActivityIndicator, View } from 'react-native';
import { floating, RADIUS, TARGET, themed, useColours } from '../../theme';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

const INK = { primary: 'onAmber', secondary: 'text', quiet: 'amberText', danger: 'danger' };

export function Button({ title, icon, kind = 'primary', busy, disabled, style, ...rest }) {
  const styles = useStyles();
  const colours = useColours();
  return (
    <Tappable
      label={title}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[styles.button, styles[kind], style]}
      {...rest}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colours[INK[kind]]} />
      ) : (
        icon && <Icon name={icon} size={18} tone={INK[kind]} />
      )}
      <Text tone={INK[kind]} centred style={styles.title}>
        {title}
      </Text>
    </Tappable>
  );
}

/** A round button that shows only an icon, so it needs a `label`. `count` adds a badge. */
export function IconButton({ icon, tone, floats, filled, busy, count, style, ...rest }) {
  const styles = useStyles();
  const colours = useColours();
  const ink = tone ?? (filled ? 'onAmber' : 'text');
  return (
    <Tappable
      aria-busy={busy}
      style={[styles.round, floats && styles.floats, filled && styles.primary, style]}
      {...rest}
    >
      {busy ? <ActivityIndicator aria-hidden color={colours[ink]} /> : <Icon name={icon} size={22} tone={ink} />}
      <Count value={count} style={styles.corner} />
    </Tappable>
  );
}

export function Count({ value, style }) {
  const styles = useStyles();
  if (!value) return null;
  return (
    <View style={[styles.count, style]}>
      <Text type="small" tone="onAmber" centred maxFontSizeMultiplier={1.2}>
        {value > 99 ? '99+' : value}
      </Text>
    </View>
  );
}

const centred = { alignItems: 'center', justifyContent: 'center' };

const useStyles = themed((colours) => ({
  button: {
    ...centred,
    flexDirection: 'row',
    gap: 8,
    minHeight: 48,
    paddingHorizontal: 18,
    paddingVertical: 8,
    borderRadius: RADIUS.medium,
  },
  title: { fontWeight: '600' },
  primary: { backgroundColor: colours.amber },
  secondary: { backgroundColor: colours.well, borderColor: colours.edge, borderWidth: 1 },
  quiet: { minHeight: TARGET, paddingHorizontal: 8 },
  danger: { backgroundColor: colours.dangerWash },
  round: { ...centred, width: TARGET, height: TARGET, borderRadius: RADIUS.round },
  floats: { backgroundColor: colours.card, borderColor: colours.edge, borderWidth: 1, ...floating(colours) },
  count: {
    minWidth: 18,
    paddingHorizontal: 5,
    paddingVertical: 1,
    borderRadius: RADIUS.round,
    backgroundColor: colours.amber,
  },
  corner: { position: 'absolute', top: 1, right: 0 },
}));
