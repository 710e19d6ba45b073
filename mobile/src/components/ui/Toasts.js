import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { MARGIN } from '../../theme';
import { Icon } from './Icon';
import { Card, Row } from './Layout';
import { Text } from './Text';

const SHOWN_MS = 3500;

const useLatest = create(() => ({ latest: null }));

/** `tone` is `hop` for good news or `danger` for bad. */
export function toast(message, tone = 'hop') {
  useLatest.setState({ latest: { message, tone } });
  AccessibilityInfo.announceForAccessibility(message);
}

export function Toasts() {
  const { latest } = useLatest();
  const { top } = useSafeAreaInsets();

  useEffect(() => {
    const timer = latest && setTimeout(() => useLatest.setState({ latest: null }), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [latest]);

  if (!latest) return null;
  return (
    <Card floats role="alert" style={[styles.toast, { top: top + 6 }]}>
      <Row>
        <Icon name={latest.tone === 'hop' ? 'checkmark-circle' : 'alert-circle'} tone={latest.tone} />
        <Text type="label" fill>
          {latest.message}
        </Text>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  toast: { position: 'absolute', left: MARGIN, right: MARGIN, pointerEvents: 'none' },
});
