import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { hideToast, useFeedback } from '@/src/store/feedback';
import { colors, radius, space } from '@/src/theme';
import { Button } from './button';
import { Row } from './layout';
import { Text } from './text';

/** Floats just above the place where it is put. */
export function ToastHost(): ReactElement | null {
  const toast = useFeedback((feedback) => feedback.toast);
  useEffect(() => {
    if (toast) AccessibilityInfo.announceForAccessibility(toast.message);
  }, [toast]);
  if (!toast) return null;
  const { message, isError, action } = toast;
  return (
    <View style={styles.anchor}>
      <Row role="status" style={[styles.toast, isError && styles.error, !action && styles.passive]}>
        <Text style={styles.message} numberOfLines={4}>
          {message}
        </Text>
        {action && (
          <Button
            kind="quiet"
            title={action.label}
            onPress={() => {
              hideToast();
              return action.run();
            }}
          />
        )}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  anchor: { height: 0, zIndex: 1 },
  toast: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    bottom: space.sm,
    minHeight: 52,
    paddingLeft: space.md,
    paddingRight: space.sm,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.raised,
  },
  error: { borderColor: colors.dangerText, backgroundColor: colors.dangerSoft },
  passive: { pointerEvents: 'none' },
  message: { flex: 1, paddingVertical: space.sm },
});
