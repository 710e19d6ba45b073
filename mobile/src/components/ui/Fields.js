// Each field takes `value`, `onChange` and `error`, which is what a form's `field(name)` gives.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';
import { RADIUS, themed, useColours, useScheme } from '../../theme';
import { IconButton } from './Button';
import { Chip } from './Chip';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

export const Field = ({ label, error, hint, fill, children }) => (
  <Column gap={6} fill={fill} style={fill && { alignSelf: 'flex-start' }}>
    {label && <Text type="label">{label}</Text>}
    {children}
    {Boolean(error ?? hint) && (
      <Text type="note" tone={error ? 'danger' : 'soft'} accessibilityLiveRegion="polite">
        {error ?? hint}
      </Text>
    )}
  </Column>
);

/** A text box whose label is read out but not shown. */
export function Input({ label, value, onChange, error, leading, trailing, style, ...rest }) {
  const styles = useStyles();
  const colours = useColours();
  const [focused, setFocused] = useState(false);
  return (
    <Row gap={6} style={[styles.box, focused && styles.focused, error && styles.wrong]}>
      {leading}
      <TextInput
        aria-label={label}
        value={value}
        onChangeText={onChange}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        placeholderTextColor={colours.soft}
        keyboardAppearance={useScheme()}
        style={[styles.input, style]}
        {...rest}
      />
      {trailing}
    </Row>
  );
}

export function TextField({ hint, fill, ...input }) {
  const styles = useStyles();
  return (
    <Field label={input.label} error={input.error} hint={hint} fill={fill}>
      {/* iOS brings a tall field above the keyboard only if it does not scroll by itself. */}
      <Input scrollEnabled={input.multiline ? false : undefined} style={input.multiline && styles.tall} {...input} />
    </Field>
  );
}

export function SearchBox(input) {
  const { t } = useTranslation();
  const clear = input.value !== '' && (
    <IconButton icon="close-circle" tone="soft" label={t('kit.clear')} onPress={() => input.onChange('')} />
  );
  return (
    <Input
      placeholder={input.label}
      leading={<Icon name="search" size={18} tone="soft" />}
      trailing={clear}
      autoCorrect={false}
      autoCapitalize="none"
      enterKeyHint="search"
      maxLength={100}
      {...input}
    />
  );
}

export const ChoiceField = ({ label, options, titleOf, value, onChange, error }) => (
  <Field label={label} error={error}>
    <Row wrap role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <Chip
          key={option}
          role="radio"
          title={titleOf(option)}
          selected={option === value}
          onPress={() => onChange(option)}
        />
      ))}
    </Row>
  </Field>
);

const useStyles = themed((colours) => ({
  box: {
    paddingLeft: 12,
    borderRadius: RADIUS.medium,
    borderWidth: 1,
    borderColor: colours.outline,
    backgroundColor: colours.card,
  },
  focused: { borderColor: colours.amber, boxShadow: `0 0 0 1px ${colours.amber}` },
  wrong: { borderColor: colours.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingVertical: 11,
    paddingRight: 12,
    fontSize: 16,
    color: colours.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  tall: { minHeight: 110, textAlignVertical: 'top' },
}));
