import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radius, space } from '@/src/theme';
import { Icon, type IconName } from './icon';
import { Row } from './layout';
import { Press } from './press';
import { Text } from './text';

interface Props {
  caption: string;
  value: string;
  alarming?: boolean;
  onPress(): unknown;
  /** `BarButton`s. */
  children: ReactNode;
}

/** For whatever moves, plays or counts down. It shows on every screen. */
export function FloatingBar({ caption, value, alarming, onPress, children }: Props): ReactElement {
  return (
    <Row style={[styles.bar, alarming && styles.alarming]}>
      <Press label={`${caption}, ${value}`} onPress={onPress} style={styles.summary}>
        <Text variant="label" tone="onBright" numberOfLines={alarming ? undefined : 1}>
          {caption}
        </Text>
        <Text variant="heading" tone="onBright" numberOfLines={alarming ? undefined : 1}>
          {value}
        </Text>
      </Press>
      {children}
    </Row>
  );
}

export function BarButton({
  icon,
  label,
  title,
  onPress,
}: {
  icon: IconName;
  label: string;
  title?: string;
  onPress(): unknown;
}): ReactElement {
  return (
    <Press label={label} onPress={onPress} style={styles.button}>
      <Icon name={icon} size={20} />
      {!!title && <Text variant="strong">{title}</Text>}
    </Press>
  );
}

const styles = StyleSheet.create({
  bar: {
    marginHorizontal: space.md,
    marginVertical: space.xs,
    paddingVertical: space.sm,
    paddingHorizontal: 12,
    borderRadius: radius.lg,
    backgroundColor: colors.accent,
    boxShadow: `0 4px 12px ${colors.scrim}`,
  },
  alarming: { backgroundColor: colors.dangerText },
  summary: { flex: 1 },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 12,
    borderRadius: radius.md,
    backgroundColor: colors.onBright,
  },
});
