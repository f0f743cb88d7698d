import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Divider, ListRow, Section } from '../ui';

export function EditorSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Section icon="create-outline" title={t('discover.editor.title')}>
      <Card list>
        <ListRow title={t('discover.tips')} onPress={() => navigation.navigate('EditorTips')} />
        <Divider />
        <ListRow title={t('discover.library')} onPress={() => navigation.navigate('EditorAudio')} />
      </Card>
    </Section>
  );
}
