import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Column, Field, MomentField, Row, Section, SwitchRow, Text, WeekdayChips } from '@/components/ui';
import { SIT_EVERY, WATER_EVERY, type NudgeSettings } from '@/core/health/reminder-settings';
import { attempt } from '@/src/store/feedback';
import { changeNudgeSettings as change } from '@/src/store/health/nudge-settings';
import { remindersOutliveApp } from '@/src/store/reminders/state';
import { IntervalField } from './interval-field';
import { PauseControls } from './pause-controls';
import { PermissionBanner } from './permission-banner';

/** Each change is saved as it is made. */
export function NudgeSettingsForm({ settings }: { settings: NudgeSettings }): ReactElement {
  const { t } = useTranslation();
  const { sitOn, waterOn, activeFrom, activeTo, workdays } = settings;
  return (
    <>
      <Card>
        <SwitchRow
          icon="body-outline"
          title={t('reminders.settings.sitting')}
          subtitle={t('reminders.settings.sittingHint')}
          value={sitOn}
          onChange={(on) => change({ sitOn: on })}
        />
        <IntervalField
          label={t('reminders.settings.sitEvery')}
          value={settings.sitEvery}
          range={SIT_EVERY}
          common={[20, 30, 45, 60]}
          onChange={(sitEvery) => change({ sitEvery })}
        />
      </Card>
      <Card>
        <SwitchRow
          icon="water-outline"
          title={t('reminders.settings.water')}
          subtitle={t('reminders.settings.waterHint')}
          value={waterOn}
          onChange={(on) => change({ waterOn: on })}
        />
        <IntervalField
          label={t('reminders.settings.waterEvery')}
          value={settings.waterEvery}
          range={WATER_EVERY}
          common={[30, 45, 60, 120]}
          onChange={(waterEvery) => change({ waterEvery })}
        />
      </Card>
      <PermissionBanner />
      <Section icon="time-outline" title={t('reminders.settings.hours')}>
        <Card>
          <Row style={styles.times}>
            <Column grow>
              <MomentField
                mode="time"
                label={t('reminders.settings.from')}
                value={activeFrom}
                onChange={(time) => void attempt(() => change({ activeFrom: time }))}
              />
            </Column>
            <Column grow>
              <MomentField
                mode="time"
                label={t('reminders.settings.to')}
                hint={activeTo <= activeFrom ? t('reminders.settings.overnight') : undefined}
                value={activeTo}
                onChange={(time) => void attempt(() => change({ activeTo: time }))}
              />
            </Column>
          </Row>
          <Field
            label={t('reminders.settings.workdays')}
            error={workdays.length ? undefined : t('reminders.settings.noWorkdays')}
          >
            <WeekdayChips value={workdays} onChange={(days) => change({ workdays: days })} />
          </Field>
          <SwitchRow
            title={t('reminders.settings.hold')}
            subtitle={t('reminders.settings.holdHint')}
            value={settings.holdInEvents}
            onChange={(holdInEvents) => change({ holdInEvents })}
          />
        </Card>
      </Section>
      <Section icon="pause-outline" title={t('reminders.settings.pause')}>
        <PauseControls pausedUntil={settings.pausedUntil} />
      </Section>
      {!remindersOutliveApp && (
        <Text variant="caption" tone="muted">
          {t('reminders.permission.browser')}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  times: { alignItems: 'flex-start' },
});
