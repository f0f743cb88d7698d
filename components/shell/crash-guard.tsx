import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { reportCrash } from '@/src/platform/crash-reports';
import { EmptyState, Screen } from '../ui';

function Crashed({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        icon="bandage-outline"
        title={t('common.crashed')}
        message={t('common.crashedHint')}
        action={{ title: t('common.retry'), onPress: resetErrorBoundary }}
      />
    </Screen>
  );
}

/** Keeps a fault inside its screen, so that the way back and the Stop button still work. */
export function CrashGuard({ children }: { children: ReactNode }): ReactElement {
  return (
    <ErrorBoundary FallbackComponent={Crashed} onError={reportCrash}>
      {children}
    </ErrorBoundary>
  );
}
