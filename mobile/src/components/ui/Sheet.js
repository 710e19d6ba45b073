import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Pressable, ScrollView, View } from 'react-native';
import Modal from 'react-native-modal';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { MARGIN, RADIUS, themed } from '../../theme';
import { IconButton } from './Button';
import { Row } from './Layout';
import { Text } from './Text';
import { Toasts } from './Toasts';

const useSheet = create(() => ({ open: false, title: '', content: null }));

export const openSheet = (title, content) => useSheet.setState({ open: true, title, content });

export const closeSheet = () => useSheet.setState({ open: false });

/** The app's one bottom sheet: iOS cannot show a modal while another is closing. Toasts go above whichever is on top. */
export function Overlays() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { open, title, content } = useSheet();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <>
      <Modal
        isVisible={open}
        aria-label={title}
        customBackdrop={<Pressable aria-hidden tabIndex={-1} onPress={closeSheet} style={styles.backdrop} />}
        onBackButtonPress={closeSheet}
        backdropOpacity={0.6}
        animationInTiming={220}
        animationOutTiming={160}
        backdropTransitionOutTiming={1}
        statusBarTranslucent
        navigationBarTranslucent
        style={styles.modal}
      >
        <KeyboardAvoidingView behavior="padding" style={[styles.stage, { paddingTop: top + 24 }]}>
          <View style={styles.sheet} onAccessibilityEscape={closeSheet}>
            <Row style={styles.header}>
              <Text type="heading" role="heading" lines={3} fill>
                {title}
              </Text>
              <IconButton icon="close" label={t('kit.close')} onPress={closeSheet} />
            </Row>
            <ScrollView
              key={title}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[styles.content, { paddingBottom: MARGIN + bottom }]}
            >
              {content}
            </ScrollView>
          </View>
        </KeyboardAvoidingView>
        {open && <Toasts />}
      </Modal>
      {!open && <Toasts />}
    </>
  );
}

const useStyles = themed((colours) => ({
  modal: { margin: 0 },
  backdrop: { flex: 1, backgroundColor: colours.shade },
  stage: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.large,
    borderTopRightRadius: RADIUS.large,
    borderTopWidth: 1,
    borderColor: colours.edge,
    backgroundColor: colours.page,
  },
  header: { paddingLeft: MARGIN, paddingRight: 6, paddingVertical: 10 },
  content: { gap: 12, paddingHorizontal: MARGIN },
}));
