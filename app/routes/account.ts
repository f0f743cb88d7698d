import { t } from '@/src/i18n';
import { NameScreen } from '../account/name';
import { PrivacyScreen } from '../account/privacy';
import { ProfileScreen } from '../account/profile';
import { SyncScreen } from '../account/sync';
import { formOptions } from './options';

export const accountRoutes = {
  Profile: { screen: ProfileScreen, linking: 'profile', options: { title: t('account.profile') } },
  Name: { screen: NameScreen, linking: 'profile/name', options: formOptions(t('account.name')) },
  Privacy: { screen: PrivacyScreen, linking: 'privacy', options: { title: t('account.privacy') } },
  Sync: { screen: SyncScreen, linking: 'sync', options: { title: t('common.sync.title') } },
};
