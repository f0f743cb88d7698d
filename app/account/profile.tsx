import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EditorSection } from '@/components/discover/editor-section';
import { useSyncSummary } from '@/components/shell/sync-badge';
import { Button, Card, ChipChoice, Divider, ListRow, Screen, Section } from '@/components/ui';
import { UNIT_SYSTEMS } from '@/core/units';
import { useUnits, useUser } from '@/src/store/account/current';
import { exportEverything, updateProfile } from '@/src/store/account/profile';
import { deleteAccount, editsAtRisk, signOut } from '@/src/store/account/session';
import { confirmDanger } from '@/src/store/feedback';

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  const units = useUnits();
  const sync = useSyncSummary();

  async function leave(): Promise<void> {
    const count = await editsAtRisk();
    const warning = [
      t('account.signOutUnsent', { count }),
      t('account.signOutUnsentHint'),
      t('account.signOutAnyway'),
    ] as const;
    if (!count || (await confirmDanger(...warning))) await signOut();
  }

  async function erase(): Promise<void> {
    if (await confirmDanger(t('account.deleteTitle'), t('account.deleteMessage'), t('account.deleteConfirm')))
      await deleteAccount();
  }

  return (
    <Screen>
      <Section icon="person-outline" title={t('account.details')}>
        <Card list>
          <ListRow title={t('account.name')} subtitle={user?.displayName} onPress={() => navigation.navigate('Name')} />
          <Divider />
          <ListRow title={t('account.email')} subtitle={user?.email} />
        </Card>
      </Section>
      <Section icon="settings-outline" title={t('account.preferences')}>
        <Card list>
          <ListRow
            title={t('account.units')}
            trailing={
              <ChipChoice
                label={t('account.units')}
                options={UNIT_SYSTEMS.map((value) => ({ value, title: t(`account.${value}`) }))}
                value={units}
                onChange={(next) => updateProfile({ units: next })}
              />
            }
          />
        </Card>
      </Section>
      {user?.isEditor && <EditorSection />}
      <Section icon="shield-checkmark-outline" title={t('account.yourData')}>
        <Card list>
          <ListRow
            title={t('common.sync.title')}
            subtitle={sync?.text ?? t('common.sync.upToDate')}
            onPress={() => navigation.navigate('Sync')}
          />
          <Divider />
          <ListRow
            title={t('account.privacy')}
            subtitle={t('account.privacyHint')}
            onPress={() => navigation.navigate('Privacy')}
          />
        </Card>
        <Button icon="download-outline" title={t('account.export')} onPress={exportEverything} />
      </Section>
      <Button icon="log-out-outline" title={t('account.signOut')} onPress={leave} />
      <Button kind="danger" icon="trash-outline" title={t('account.delete')} onPress={erase} />
    </Screen>
  );
}
