import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TabScreen } from '@/components/shell/tab-screen';

export function HealthTab(): ReactElement {
  const { t } = useTranslation();
  return (
    <TabScreen title={t('common.tabs.health')} subtitle="">
      {null}
    </TabScreen>
  );
}
