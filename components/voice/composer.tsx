import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MAX_TRANSCRIPT_LENGTH } from '@/core/voice/turn';
import { askAssistant } from '@/src/store/voice/conversation';
import { cancelListening } from '@/src/store/voice/listening';
import { space } from '@/src/theme';
import { IconButton, Input, Row } from '../ui';
import { MicButton } from './mic-button';

export function Composer(): ReactElement {
  const { t } = useTranslation();
  const [words, setWords] = useState('');
  function send(): void {
    setWords('');
    void askAssistant(words);
  }
  return (
    <Row style={styles.composer}>
      <Input
        label={t('voice.type')}
        placeholder={t('voice.type')}
        value={words}
        maxLength={MAX_TRANSCRIPT_LENGTH}
        enterKeyHint="send"
        onChange={setWords}
        onFocus={cancelListening}
        onSubmitEditing={send}
        style={styles.input}
      />
      {words.trim() ? (
        <IconButton filled icon="arrow-up" label={t('voice.send')} onPress={send} />
      ) : (
        <MicButton size="sheet" />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  composer: { minHeight: 80, paddingHorizontal: space.md },
  input: { flex: 1 },
});
