import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { MotionBar } from '@/components/devices/motion-bar';
import { CrashGuard } from '@/components/shell/crash-guard';
import { StartScreen } from '@/components/shell/start-screen';
import { DialogHost } from '@/components/ui/dialog';
import { VoiceSheet } from '@/components/voice/voice-sheet';
import { useSession } from '@/src/store/account/current';
import { restoreSession } from '@/src/store/account/session';
import { useVoice } from '@/src/store/voice/state';
import { colors, MAX_CONTENT_WIDTH } from '@/src/theme';
import { SignInScreen } from './account/sign-in';
import { Navigator } from './navigator';

function SignedIn(): ReactElement {
  const sheetIsOpen = useVoice((voice) => voice.isOpen);
  return (
    <>
      <View aria-hidden={sheetIsOpen} style={styles.fill}>
        <Navigator />
      </View>
      <VoiceSheet />
      <DialogHost footer={<MotionBar />} />
    </>
  );
}

export function Root(): ReactElement {
  const [fontsLoaded, fontError] = useFonts({ Inter_400Regular, Inter_600SemiBold, Inter_700Bold, ...Ionicons.font });
  const phase = useSession((session) => session.phase);
  useEffect(() => void restoreSession(), []);
  const Current = phase === 'signedIn' ? SignedIn : phase === 'signedOut' ? SignInScreen : StartScreen;
  return (
    <GestureHandlerRootView style={styles.page}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <StatusBar style="light" />
          <View style={styles.column}>
            <CrashGuard>{(fontsLoaded || fontError) && <Current />}</CrashGuard>
          </View>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.background },
  column: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center', overflow: 'hidden' },
  fill: { flex: 1 },
});
