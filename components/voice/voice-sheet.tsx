import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useMicrophone } from '@/src/platform/microphone';
import { attachMicrophone, closeVoice } from '@/src/store/voice/listening';
import { useVoice } from '@/src/store/voice/state';
import { colors, radius, space } from '@/src/theme';
import { Bars } from '../shell/bars';
import { IconButton, Row, Text } from '../ui';
import { ToastHost } from '../ui/toast';
import { Composer } from './composer';
import { Exchange } from './exchange';

/** An overlay and not a route, so that a finger holding the mic beneath keeps its grip. */
export function VoiceSheet(): ReactElement | null {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const isOpen = useVoice((voice) => voice.isOpen);
  const microphone = useMicrophone();
  useEffect(() => attachMicrophone(microphone), [microphone]);
  useEffect(() => {
    if (!isOpen || Platform.OS !== 'android') return;
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      closeVoice();
      return true;
    });
    return () => back.remove();
  }, [isOpen]);

  if (!isOpen) return null;
  return (
    <KeyboardAvoidingView behavior="padding" style={[StyleSheet.absoluteFill, styles.scrim]}>
      <View
        onStartShouldSetResponder={() => true}
        onResponderRelease={closeVoice}
        style={[styles.outside, { minHeight: top + space.md }]}
      />
      <View role="dialog" aria-modal aria-label={t('voice.title')} style={[styles.sheet, { paddingBottom: bottom }]}>
        <Row style={styles.header}>
          <Text variant="strong" role="heading" tone="muted" style={styles.outside}>
            {t('voice.title')}
          </Text>
          <IconButton icon="close" label={t('common.close')} onPress={closeVoice} />
        </Row>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <Exchange />
        </ScrollView>
        <ToastHost />
        <Bars />
        <Composer />
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: colors.scrim },
  outside: { flex: 1 },
  sheet: {
    height: 540,
    flexShrink: 1,
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  header: { paddingLeft: space.md, paddingRight: space.sm, paddingTop: space.xs },
  content: { gap: space.md, padding: space.md, paddingTop: 0 },
});
