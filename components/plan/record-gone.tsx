import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLeave } from '@/hooks/use-leave';
import { EmptyState, Screen } from '../ui';

export function PlanRecordGone(): ReactElement {
  const { t } = useTranslation();
  const leave = useLeave();
  return (
    <Screen>
      <EmptyState icon="trash-outline" title={t('common.gone')} action={{ title: t('plan.goBack'), onPress: leave }} />
    </Screen>
  );
}
