import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { RadioState } from '@/src/devices/transport';
import { bluetooth } from '@/src/platform/bluetooth';
import { ask } from '@/src/store/feedback';
import { Banner } from '../ui';

export function RadioBanner({ radio }: { radio?: RadioState }): ReactElement | null {
  const { t } = useTranslation();
  if (!radio || radio === 'ready') return null;
  const explain = (): unknown =>
    ask({
      title: t('devices.radio.browserTitle'),
      message: t('devices.radio.browserSteps'),
      choices: [],
      cancelLabel: t('common.close'),
    });
  const action = { title: t('common.openSettings'), onPress: () => (bluetooth.openSettings ?? explain)(radio) };
  return (
    <Banner
      icon="bluetooth"
      message={t(`devices.radio.${radio}`)}
      action={radio === 'unsupported' ? undefined : action}
    />
  );
}
