import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@/src/theme';
import { Column, Row, Screen, Text } from '../ui';
import { MicButton } from '../voice/mic-button';
import { SyncBadge } from './sync-badge';

interface Props {
  title: string;
  subtitle: string;
  /** Up to two `IconButton`s, beside the mic. */
  actions?: ReactNode;
  fixed?: boolean;
  children: ReactNode;
}

export function TabScreen({ title, subtitle, actions, fixed, children }: Props): ReactElement {
  return (
    <>
      <Row style={styles.header}>
        <Column grow gap="none">
          <Text variant="title" role="heading">
            {title}
          </Text>
          <Text variant="caption" tone="muted">
            {subtitle}
          </Text>
        </Column>
        <SyncBadge />
        {actions}
        <MicButton size="small" />
      </Row>
      <Screen fixed={fixed}>{children}</Screen>
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: space.md, paddingTop: space.md, paddingBottom: space.sm },
});
