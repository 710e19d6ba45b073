import { Children } from 'react';
import { Switch, View } from 'react-native';
import { themed, useColours } from '../../theme';
import { Icon } from './Icon';
import { Card, Column } from './Layout';
import { closeSheet } from './Sheet';
import { Tappable } from './Tappable';
import { Text } from './Text';

/** A card of rows with lines between them. */
export function Menu({ children, ...rest }) {
  const styles = useStyles();
  return (
    <Card flush {...rest}>
      {Children.toArray(children).map((row, i) => (
        <View key={row.key} style={i > 0 && styles.divided}>
          {row}
        </View>
      ))}
    </Card>
  );
}

/** With `checked`, true or false, it is one choice among several. Without `onPress` it only states a fact. */
export function MenuRow({
  icon,
  leading,
  title,
  detail,
  value,
  trailing,
  checked,
  role = 'radio',
  tone = 'text',
  onPress,
}) {
  const styles = useStyles();
  const isChoice = checked !== undefined;
  const content = (
    <>
      {icon ? <Icon name={icon} tone={tone === 'text' ? 'amberText' : tone} /> : leading}
      <Column gap={1} fill>
        <Text tone={tone}>{title}</Text>
        {Boolean(detail) && (
          <Text type="note" tone="soft">
            {detail}
          </Text>
        )}
      </Column>
      {value !== undefined && <Text tone="soft">{value}</Text>}
      {trailing}
      {isChoice && (
        <Icon
          name={checked ? 'checkmark-circle' : 'ellipse-outline'}
          size={22}
          tone={checked ? 'amberText' : 'outline'}
        />
      )}
      {onPress && !isChoice && <Icon name="chevron-forward" size={16} tone="soft" />}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Tappable gentle role={isChoice ? role : 'button'} aria-checked={checked} onPress={onPress} style={styles.row}>
      {content}
    </Tappable>
  );
}

/** A sheet's content for choosing one of `options`. Choosing closes the sheet. */
export function Choices({ options, titleOf, value, onChange }) {
  function choose(option) {
    onChange(option);
    closeSheet();
  }
  return (
    <Menu role="radiogroup">
      {options.map((option) => (
        <MenuRow key={option} title={titleOf(option)} checked={option === value} onPress={() => choose(option)} />
      ))}
    </Menu>
  );
}

export function SwitchRow({ value, onChange, ...row }) {
  const colours = useColours();
  const trackColor = { true: colours.amber, false: colours.outline };
  const control = (
    <Switch
      accessibilityLabel={row.title}
      value={value}
      onValueChange={onChange}
      trackColor={trackColor}
      thumbColor={colours.onShade}
      activeThumbColor={colours.onShade}
    />
  );
  return <MenuRow {...row} trailing={control} />;
}

const useStyles = themed((colours) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 52,
    paddingHorizontal: 14,
    paddingVertical: 9,
  },
  divided: { borderTopWidth: 1, borderColor: colours.edge },
}));
