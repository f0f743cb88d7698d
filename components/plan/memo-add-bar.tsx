import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { addLines } from '@/src/store/plan/memos';
import { space } from '@/src/theme';
import { describeError } from '@/src/utils/errors';
import { Banner, Column, IconButton, Input, Row } from '../ui';

export function MemoAddBar({ memoId, onAdd }: { memoId: string; onAdd(): void }): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();

  function add(lines: string): void {
    // Cleared first, so that the next item can be typed at once. Refused lines come back.
    setText('');
    setError(undefined);
    if (!lines.trim()) return;
    onAdd();
    addLines(memoId, lines).catch((problem: unknown) => {
      setText((typed) => `${lines}\n${typed}`.trim());
      setError(describeError(problem));
    });
  }

  // A one-line input would join pasted lines. In this one a new line break, typed or pasted, adds what is there.
  const change = (next: string): void =>
    next.split('\n').length > text.split('\n').length ? add(next) : setText(next);

  return (
    <Column style={styles.bar}>
      {!!error && <Banner tone="danger" message={error} />}
      <Row>
        <Input
          multiline
          numberOfLines={text.includes('\n') ? 4 : 1}
          label={t('memos.addLabel')}
          placeholder={t('memos.addLabel')}
          value={text}
          onChange={change}
          submitBehavior="submit"
          onSubmitEditing={() => add(text)}
          style={styles.input}
        />
        <IconButton filled icon="arrow-up" label={t('memos.add')} disabled={!text.trim()} onPress={() => add(text)} />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: space.md, paddingVertical: 12 },
  input: { flex: 1, maxHeight: 120 },
});
