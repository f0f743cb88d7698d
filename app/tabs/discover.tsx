import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TabScreen } from '@/components/shell/tab-screen';

export function DiscoverTab(): ReactElement {
  const { t } = useTranslation();
  return (
    <TabScreen title={t('common.tabs.discover')} subtitle="">
      {null}
    </TabScreen>
  );
}
