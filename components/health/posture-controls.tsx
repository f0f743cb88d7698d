import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon, Press, Row, Text } from '@/components/ui';
import { POSTURES, type Posture } from '@/core/health/posture';
import { setPosture } from '@/src/store/health/posture';
import { colors, radius, space } from '@/src/theme';
import { POSTURE_LOOKS } from './posture-looks';

export function PostureControls({ current }: { current?: Posture }): ReactElement {
  const { t } = useTranslation();
  return (
    <Row role="radiogroup" aria-label={t('reminders.day.now')}>
      {POSTURES.map((posture) => {
        const isCurrent = posture === current;
        const tone = isCurrent ? 'accent' : 'muted';
        return (
          <Press
            key={posture}
            role="radio"
            label={t(`reminders.posture.${posture}`)}
            aria-checked={isCurrent}
            onPress={() => setPosture(posture)}
            style={[styles.control, isCurrent && styles.current]}
          >
            <Icon name={POSTURE_LOOKS[posture].icon} tone={tone} />
            <Text variant="caption" tone={tone} center>
              {t(`reminders.posture.${posture}`)}
            </Text>
          </Press>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  control: {
    flex: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.sm,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.raised,
    backgroundColor: colors.raised,
  },
  current: { borderColor: colors.accent, backgroundColor: colors.accentSoft },
});
