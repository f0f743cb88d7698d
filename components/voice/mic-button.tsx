import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { finishListening, startListening } from '@/src/store/voice/listening';
import { useVoice } from '@/src/store/voice/state';
import { colors, radius, space, TOUCH_TARGET } from '@/src/theme';
import { Column, Icon, Press, Text } from '../ui';

const DIAMETERS = { small: TOUCH_TARGET, sheet: 56, large: 104 } as const;
const HOLD_AFTER_MS = 250;

/** Hold to record and release to send, or tap to start and tap to stop. */
export function MicButton({ size }: { size: keyof typeof DIAMETERS }): ReactElement {
  const { t } = useTranslation();
  const isListening = useVoice((voice) => voice.phase === 'listening');
  const isHeld = useRef(false);
  const diameter = DIAMETERS[size];
  const sheetLabel = t(isListening ? 'voice.finish' : 'voice.speakAgain');

  const button = (
    <Press
      label={size === 'sheet' ? sheetLabel : t('voice.speak')}
      delayLongPress={HOLD_AFTER_MS}
      pressRetentionOffset={120}
      onPress={isListening ? finishListening : startListening}
      onLongPress={() => {
        isHeld.current = true;
        void startListening();
      }}
      onPressOut={() => {
        if (isHeld.current) void finishListening();
        isHeld.current = false;
      }}
      style={[
        styles.button,
        { width: diameter, height: diameter },
        size === 'large' && styles.glow,
        isListening && styles.live,
      ]}
    >
      <Icon name={isListening ? 'stop' : 'mic'} size={diameter * 0.48} tone="onBright" />
    </Press>
  );
  if (size !== 'large') return button;
  return (
    <Column gap="md" style={styles.stage}>
      {button}
      <Text variant="label" tone="muted">
        {t('voice.holdHint')}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', borderRadius: radius.pill, backgroundColor: colors.accent },
  glow: { boxShadow: `0 0 0 8px ${colors.accentSoft}, 0 6px 36px ${colors.accentGlow}` },
  live: { backgroundColor: colors.dangerText },
  stage: { alignItems: 'center', paddingTop: space.md },
});
