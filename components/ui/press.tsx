import type { ReactElement } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { attempt } from '@/src/store/feedback';
import { TOUCH_TARGET } from '@/src/theme';

export interface PressProps extends Omit<PressableProps, 'style' | 'onPress'> {
  label: string;
  /** A failure, thrown or rejected, is shown to the user. */
  onPress?(): unknown;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, a label, a full-size target and a pressed look. */
export function Press({ label, role = 'button', onPress, style, disabled, ...rest }: PressProps): ReactElement {
  return (
    <Pressable
      {...rest}
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={onPress && (() => void attempt(onPress))}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET, justifyContent: 'center' },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
