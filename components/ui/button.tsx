import { useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radius, space, tones, type Tone } from '@/src/theme';
import { Icon, type IconName } from './icon';
import { Press } from './press';
import { Text } from './text';

const TONES = { primary: 'onBright', secondary: 'text', quiet: 'accent', danger: 'danger' } as const;

interface ButtonProps {
  title: string;
  /** What a screen reader says, where the title is not enough. */
  label?: string;
  /** While a promise from this is pending, the button shows progress and takes no second tap. */
  onPress(): unknown;
  /** One `primary` to a screen. */
  kind?: keyof typeof TONES;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  title,
  label,
  onPress,
  kind = 'secondary',
  icon,
  busy,
  disabled,
  style,
}: ButtonProps): ReactElement {
  const [pending, setPending] = useState(false);
  const working = busy || pending;
  const tone = TONES[kind];

  function press(): unknown {
    const result = onPress();
    if (!(result instanceof Promise)) return result;
    setPending(true);
    return result.finally(() => setPending(false));
  }

  return (
    <Press
      label={label ?? title}
      aria-busy={working}
      disabled={disabled}
      onPress={working ? undefined : press}
      style={[styles.button, styles[kind], style]}
    >
      {working ? (
        <ActivityIndicator color={tones[tone]} aria-hidden />
      ) : (
        icon && <Icon name={icon} size={20} tone={tone} />
      )}
      <Text variant="strong" tone={tone} center style={styles.title}>
        {title}
      </Text>
    </Press>
  );
}

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): unknown;
  tone?: Tone;
  /** A round accent button, for a screen's "add". */
  filled?: boolean;
  disabled?: boolean;
}

export function IconButton({ icon, tone = 'text', filled, ...rest }: IconButtonProps): ReactElement {
  return (
    <Press {...rest} style={[styles.round, filled && styles.filled]}>
      <Icon name={icon} size={24} tone={filled ? 'onBright' : tone} />
    </Press>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.lg,
  },
  title: { flexShrink: 1 },
  primary: { minHeight: 52, backgroundColor: colors.accent, boxShadow: `0 4px 12px ${colors.accentGlow}` },
  secondary: { backgroundColor: colors.raised, borderWidth: 1, borderColor: colors.border },
  quiet: { paddingHorizontal: space.sm },
  danger: { backgroundColor: colors.dangerSoft },
  round: { alignItems: 'center', borderRadius: radius.pill },
  filled: { backgroundColor: colors.accent },
});
