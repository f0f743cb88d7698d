import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RejectedChange } from '@/components/account/rejected-change';
import { useSyncSummary } from '@/components/shell/sync-badge';
import { Banner, Button, Card, ListRow, Loaded, ProgressBar, Screen, Section, Text } from '@/components/ui';
import { retryRejected, syncNow, useRejected } from '@/src/store/sync';
import { useSyncStatus } from '@/src/store/sync-status';

export function SyncScreen(): ReactElement {
  const { t } = useTranslation();
  const summary = useSyncSummary();
  const pulling = useSyncStatus((status) => status.pulling);
  const failure = useSyncStatus((status) => status.failure);
  const rejected = useRejected();
  return (
    <Screen>
      <Card>
        <ListRow
          icon={summary?.icon ?? 'cloud-done-outline'}
          title={summary?.text ?? t('common.sync.upToDate')}
          subtitle={t('common.sync.explanation')}
        />
        {pulling !== null && <ProgressBar label={t('common.sync.title')} fraction={pulling} />}
        {!!failure && <Banner message={failure} />}
        <Button icon="sync" title={t('common.sync.now')} onPress={syncNow} />
      </Card>
      <Loaded query={rejected}>
        {(changes) =>
          changes.length > 0 && (
            <Section
              title={t('common.sync.refused')}
              action={{ title: t('common.sync.sendAgain'), onPress: retryRejected }}
            >
              <Text tone="muted">{t('common.sync.refusedHint')}</Text>
              {changes.map((change) => (
                <RejectedChange key={`${change.resource}/${change.record.id}`} change={change} />
              ))}
            </Section>
          )
        }
      </Loaded>
    </Screen>
  );
}
