import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSyncStatus } from '@/src/store/sync-status';
import type { Tone } from '@/src/theme';
import { Icon, Press, Text, type IconName } from '../ui';

interface SyncSummary {
  icon: IconName;
  tone: Tone;
  text: string;
  /** What fits under the icon. */
  short?: string;
}

/** Undefined when all is well. */
export function useSyncSummary(): SyncSummary | undefined {
  const { t } = useTranslation();
  const { online, unsent, rejected, pulling, failure } = useSyncStatus((status) => status);
  if (rejected)
    return {
      icon: 'alert-circle-outline',
      tone: 'warning',
      text: t('common.sync.rejected', { count: rejected }),
      short: String(rejected),
    };
  if (!online) {
    const text = unsent ? t('common.sync.offlineUnsent', { count: unsent }) : t('common.sync.offline');
    return { icon: 'cloud-offline-outline', tone: 'muted', text, short: unsent ? String(unsent) : undefined };
  }
  if (failure) return { icon: 'cloud-upload-outline', tone: 'warning', text: t('common.sync.failing') };
  if (pulling !== null) {
    const percent = Math.round(pulling * 100);
    return {
      icon: 'cloud-download-outline',
      tone: 'accent',
      text: t('common.sync.pulling', { percent }),
      short: `${percent}%`,
    };
  }
  return unsent
    ? {
        icon: 'cloud-upload-outline',
        tone: 'muted',
        text: t('common.sync.unsent', { count: unsent }),
        short: String(unsent),
      }
    : undefined;
}

export function SyncBadge(): ReactElement | null {
  const navigation = useNavigation();
  const summary = useSyncSummary();
  if (!summary) return null;
  return (
    <Press label={summary.text} onPress={() => navigation.navigate('Sync')} style={styles.badge}>
      <Icon name={summary.icon} size={20} tone={summary.tone} />
      {!!summary.short && (
        <Text variant="caption" tone={summary.tone}>
          {summary.short}
        </Text>
      )}
    </Press>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center' },
});
