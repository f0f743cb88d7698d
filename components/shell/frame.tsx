import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useVoice } from '@/src/store/voice/state';
import { ToastHost } from '../ui/toast';
import { Bars } from './bars';
import { CrashGuard } from './crash-guard';

/** Wraps every route: keeps it clear of the system's edges, and adds the toast and the floating bars. */
export function Frame({ children, inTabs }: { children: ReactNode; inTabs?: boolean }): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const sheetIsOpen = useVoice((voice) => voice.isOpen);
  return (
    <View style={[styles.fill, inTabs ? { paddingTop: top } : { paddingBottom: bottom }]}>
      <View style={styles.fill}>
        <CrashGuard>{children}</CrashGuard>
      </View>
      {isFocused && !sheetIsOpen && (
        <>
          <ToastHost />
          <Bars />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
