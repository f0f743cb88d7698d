import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui';
import { host } from '@/src/platform/host';
import { askToNotify, openExactAlarmSettings, replanReminders, useReminders } from '@/src/store/reminders/state';

/** Why reminders may be late or missing, once the user has set any. */
export function PermissionBanner(): ReactElement | null {
  const { t } = useTranslation();
  const anySet = useReminders((state) => state.anySet);
  const permission = useReminders((state) => state.permission);
  const complete = useReminders((state) => state.complete);
  const showExactHint = useReminders((state) => state.showExactHint);
  const { openSettings } = host;
  if (!anySet) return null;
  if (permission === 'unasked') {
    const action = { title: t('reminders.permission.allow'), onPress: askToNotify };
    return (
      <Banner tone="accent" icon="notifications-outline" message={t('reminders.permission.ask')} action={action} />
    );
  }
  if (permission === 'denied') {
    return (
      <Banner
        icon="notifications-off-outline"
        message={t(openSettings ? 'reminders.permission.denied' : 'reminders.permission.deniedBrowser')}
        action={openSettings && { title: t('common.openSettings'), onPress: openSettings }}
      />
    );
  }
  if (!complete) {
    const action = { title: t('common.retry'), onPress: replanReminders };
    return <Banner message={t('reminders.permission.failed')} action={action} />;
  }
  if (!showExactHint) return null;
  const action = { title: t('common.openSettings'), onPress: openExactAlarmSettings };
  return <Banner tone="accent" icon="alarm-outline" message={t('reminders.permission.exact')} action={action} />;
}
