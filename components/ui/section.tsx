import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@/src/theme';
import { Button } from './button';
import { Icon, type IconName } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';

interface Props {
  title: string;
  icon?: IconName;
  action?: { title: string; label?: string; onPress(): unknown };
  children?: ReactNode;
}

export function Section({ title, icon, action, children }: Props): ReactElement {
  return (
    <Column>
      <Row style={styles.header}>
        {icon && <Icon name={icon} tone="accent" />}
        <Text variant="heading" role="heading" style={styles.title}>
          {title}
        </Text>
        {action && <Button kind="quiet" {...action} style={styles.action} />}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 36 },
  title: { flex: 1 },
  action: { marginVertical: -space.xs, marginRight: -space.sm },
});
