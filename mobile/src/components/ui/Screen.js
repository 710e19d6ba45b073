import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useClearance, useIsInTabs } from '../../hooks/useClearance';
import { MARGIN, themed } from '../../theme';
import { IconButton } from './Button';
import { Column, Row } from './Layout';
import { Text } from './Text';

/** The frame of a screen: clear of the notch and the keyboard, with a title, a way back and any `actions`. */
export function Screen({ title, actions, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const isTab = useIsInTabs();
  const { top, bottom } = useSafeAreaInsets();
  // The keyboard covers the home bar, so the room kept for that can slide under it.
  const underKeyboard = Math.max(0, bottom - 10);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-underKeyboard}
      style={[styles.screen, { paddingTop: top }]}
    >
      <Row gap={2} style={[styles.header, isTab && styles.tabHeader]}>
        {!isTab && <IconButton icon="chevron-back" label={t('kit.back')} onPress={navigation.goBack} />}
        <Text type={isTab ? 'title' : 'heading'} role="heading" lines={1} fill>
          {title}
        </Text>
        {actions}
      </Row>
      {children}
    </KeyboardAvoidingView>
  );
}

/** A screen's scrolling content. The `footer` stays in view, above the keyboard. */
export function Page({ footer, children }) {
  const styles = useStyles();
  const clearance = useClearance();
  return (
    <>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        tabIndex={0}
        contentContainerStyle={[styles.page, { paddingBottom: MARGIN + (footer ? 0 : clearance) }]}
      >
        {children}
      </ScrollView>
      {footer && <Footer>{footer}</Footer>}
    </>
  );
}

export function Footer({ children }) {
  const styles = useStyles();
  return <Column style={[styles.footer, { paddingBottom: useClearance() }]}>{children}</Column>;
}

/** Controls that stay in view above a list. */
export function Toolbar({ children }) {
  return <View style={useStyles().toolbar}>{children}</View>;
}

const useStyles = themed((colours) => ({
  screen: { flex: 1, backgroundColor: colours.page },
  header: { minHeight: 56, paddingLeft: 4, paddingRight: 8 },
  tabHeader: { paddingLeft: MARGIN },
  page: { flexGrow: 1, gap: MARGIN, paddingHorizontal: MARGIN, paddingTop: 4 },
  footer: {
    paddingHorizontal: MARGIN,
    paddingTop: 10,
    borderTopWidth: 1,
    borderColor: colours.edge,
    backgroundColor: colours.page,
  },
  toolbar: { gap: 10, paddingHorizontal: MARGIN, paddingBottom: 10 },
}));
