import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { space } from '@/src/theme';

export interface ScreenProps {
  children: ReactNode;
  /** For a screen that brings its own list. It gets the full height and no padding. */
  fixed?: boolean;
  /** The height of whatever rides on top of the keyboard. */
  keyboardGap?: number;
}

export function Screen({ children, fixed, keyboardGap = 0 }: ScreenProps): ReactElement {
  if (fixed) return <View style={styles.fill}>{children}</View>;
  return (
    <KeyboardAwareScrollView
      bottomOffset={space.xl + keyboardGap}
      keyboardShouldPersistTaps="handled"
      style={styles.fill}
      contentContainerStyle={screenPadding}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

/** For the content of a screen's own list. */
export const screenPadding = { padding: space.md, paddingBottom: space.xl, gap: space.md } as const;

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
