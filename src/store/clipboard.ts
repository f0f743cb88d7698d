import { setStringAsync } from 'expo-clipboard';
import { t } from '../i18n';
import { Problem } from '../utils/errors';
import { showToast } from './feedback';

export async function copyText(text: string): Promise<void> {
  if (!(await setStringAsync(text))) throw new Problem(t('common.failed'));
  showToast({ message: t('common.copied') });
}
