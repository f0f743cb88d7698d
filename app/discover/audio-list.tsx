import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EditorList } from '@/components/discover/editor-list';
import { useAllAudio } from '@/src/store/discover/editor';
import { formatStopwatch } from '@/src/utils/format';

export function AudioListScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EditorList
      query={useAllAudio()}
      icon="headset-outline"
      addTitle={t('discover.editor.newAudio')}
      emptyTitle={t('discover.noAudio')}
      describe={({ category, durationSec }) =>
        `${t(`discover.categories.${category}`)} · ${formatStopwatch(durationSec)}`
      }
      onOpen={(id) => navigation.navigate('AudioForm', id ? { id } : undefined)}
    />
  );
}
