import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EditorList } from '@/components/discover/editor-list';
import { useToday } from '@/hooks/use-now';
import { useAllTips } from '@/src/store/discover/editor';
import { formatDay } from '@/src/utils/format';

export function TipListScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  return (
    <EditorList
      query={useAllTips()}
      icon="bulb-outline"
      addTitle={t('discover.editor.newTip')}
      emptyTitle={t('discover.noTips')}
      describe={({ publishOn }) =>
        t(publishOn > today ? 'discover.editor.scheduled' : 'discover.editor.published', { day: formatDay(publishOn) })
      }
      onOpen={(id) => navigation.navigate('TipForm', id ? { id } : undefined)}
    />
  );
}
