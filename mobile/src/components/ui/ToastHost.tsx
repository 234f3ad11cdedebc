import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { OnKeyboard } from '@/device/keyboard';
import { hideToast, useToastStore } from '@/stores/toast';
import { colors, radius, space, tones } from '@/theme';
import { Button } from './Button';
import { Row } from './Row';
import { Text } from './Text';

const GLANCE_MS = 3_500;
const DECIDE_MS = 8_000;
/** Clears the tab bar with the action button above it, and any footer. */
const LIFT = 148;

export function ToastHost(): ReactElement | null {
  const toast = useToastStore((state) => state.toast);
  const { bottom } = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, toast.action || toast.failed ? DECIDE_MS : GLANCE_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { message, failed, action } = toast;
  return (
    <OnKeyboard
      homeInset={bottom}
      style={[styles.place, !action && styles.untouchable, { bottom: bottom + LIFT }]}
    >
      <Row role={failed ? 'alert' : 'status'} style={[styles.toast, failed && styles.failed]}>
        <Text variant="small" style={styles.message}>
          {message}
        </Text>
        {action && (
          <Button
            label={action.label}
            look="plain"
            size="compact"
            onPress={() => {
              hideToast();
              action.onPress();
            }}
          />
        )}
      </Row>
    </OnKeyboard>
  );
}

const styles = StyleSheet.create({
  place: { position: 'absolute', left: space.lg, right: space.lg },
  toast: {
    paddingLeft: space.lg,
    paddingRight: space.xs,
    borderRadius: radius.tile,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.input,
  },
  failed: { borderColor: tones.danger.ink },
  untouchable: { pointerEvents: 'none' },
  message: { flex: 1, paddingVertical: space.md },
});
