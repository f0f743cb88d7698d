import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSession } from '@/src/store/account/current';
import { restoreSession } from '@/src/store/account/session';
import { space } from '@/src/theme';
import { EmptyState, Loading } from '../ui';

/** Shown until the account's data is open, or says why it cannot be. */
export function StartScreen(): ReactElement {
  const { t } = useTranslation();
  const phase = useSession((session) => session.phase);
  const notice = useSession((session) => session.notice);
  return (
    <View style={styles.center}>
      {phase === 'otherTab' || phase === 'insecure' ? (
        <EmptyState
          icon="browsers-outline"
          title={t(`common.start.${phase}`)}
          message={t(`common.start.${phase}Hint`)}
        />
      ) : phase === 'failed' ? (
        <EmptyState
          icon="alert-circle-outline"
          title={t('common.start.failed')}
          message={[t('common.start.failedHint'), notice].filter(Boolean).join('\n\n')}
          action={{ title: t('common.retry'), onPress: restoreSession }}
        />
      ) : (
        <Loading />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  center: { flex: 1, justifyContent: 'center', padding: space.md },
});
