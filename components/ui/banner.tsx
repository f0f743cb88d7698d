import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '@/src/theme';
import { Button } from './button';
import { Icon, type IconName } from './icon';
import { Row } from './layout';
import { Text } from './text';

const LOOKS = {
  accent: { ground: colors.accentSoft, icon: 'information-circle' },
  success: { ground: colors.successSoft, icon: 'checkmark-circle' },
  warning: { ground: colors.warningSoft, icon: 'warning' },
  danger: { ground: colors.dangerSoft, icon: 'alert-circle' },
} as const;

interface Props {
  message: string;
  tone?: keyof typeof LOOKS;
  icon?: IconName;
  action?: { title: string; onPress(): unknown };
}

export function Banner({ message, tone = 'warning', icon, action }: Props): ReactElement {
  return (
    <View role="alert" style={[styles.banner, { backgroundColor: LOOKS[tone].ground }]}>
      <Row>
        <Icon name={icon ?? LOOKS[tone].icon} tone={tone} />
        <Text style={styles.message}>{message}</Text>
      </Row>
      {action && <Button kind="quiet" {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { padding: 12, borderRadius: radius.md },
  message: { flex: 1, fontSize: 14, lineHeight: 20 },
  action: { alignSelf: 'flex-end', marginBottom: -space.sm },
});
