import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { isOffline } from '@/src/api/client';
import type { Live } from '@/src/store/live';
import { colors, space } from '@/src/theme';
import { describeError } from '@/src/utils/errors';
import { Button } from './button';
import { Card } from './card';
import { Icon, type IconName } from './icon';
import { Text } from './text';

interface EmptyProps {
  icon: IconName;
  title: string;
  /** What to do next. */
  message?: string;
  action?: { title: string; icon?: IconName; onPress(): unknown };
}

export function EmptyState({ icon, title, message, action }: EmptyProps): ReactElement {
  return (
    <Card style={styles.empty}>
      <Icon name={icon} size={40} tone="accent" />
      <Text variant="heading" center>
        {title}
      </Text>
      {!!message && (
        <Text tone="muted" center>
          {message}
        </Text>
      )}
      {action && <Button kind="primary" {...action} style={styles.action} />}
    </Card>
  );
}

export function Loading(): ReactElement {
  const { t } = useTranslation();
  return <ActivityIndicator aria-label={t('common.loading')} color={colors.accent} style={styles.loading} />;
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry(): unknown }): ReactElement {
  const { t } = useTranslation();
  const action = { title: t('common.retry'), onPress: onRetry };
  return isOffline(error) ? (
    <EmptyState
      icon="cloud-offline-outline"
      title={t('common.noConnection')}
      message={t('common.noConnectionHint')}
      action={action}
    />
  ) : (
    <EmptyState
      icon="alert-circle-outline"
      title={t('common.couldNotLoad')}
      message={describeError(error)}
      action={action}
    />
  );
}

/** The loading, error and offline states of a query, or else its data. */
export function Loaded<Data>({ query, children }: { query: Live<Data>; children(data: Data): ReactNode }): ReactNode {
  if (query.status === 'loading') return <Loading />;
  if (query.status === 'error') return <ErrorState error={query.error} onRetry={query.retry} />;
  return children(query.data);
}

const styles = StyleSheet.create({
  empty: { alignItems: 'center', padding: space.lg },
  action: { alignSelf: 'stretch', marginTop: space.sm },
  loading: { padding: space.lg },
});
