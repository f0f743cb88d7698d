import type { ReactElement } from 'react';
import { NudgeSettingsForm } from '@/components/reminders/nudge-settings';
import { Loaded, Screen } from '@/components/ui';
import { useNudgeSettings } from '@/src/store/health/nudge-settings';

export function HealthRemindersScreen(): ReactElement {
  const settings = useNudgeSettings();
  return (
    <Screen>
      <Loaded query={settings}>{(data) => <NudgeSettingsForm settings={data} />}</Loaded>
    </Screen>
  );
}
