import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { readQuickTodo, type QuickPart } from '@/core/plan/todo-quick-add';
import { useNow } from '@/hooks/use-now';
import { phoneZone } from '@/src/platform/locale';
import { attempt } from '@/src/store/feedback';
import { dueText } from '@/src/store/plan/todo-text';
import { addTodo } from '@/src/store/plan/todos';
import { formatDate } from '@/src/utils/format';
import { Chip, Column, IconButton, Input, Row } from '../ui';

/** Whether 5/6 is the fifth of June on this phone. */
function writesDayFirst(): boolean {
  return formatDate('2001-12-31', { day: 'numeric', month: 'numeric' }).startsWith('31');
}

export function QuickAdd(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const [line, setLine] = useState('');
  const [rejected, setRejected] = useState<QuickPart[]>([]);
  const quick = line.trim()
    ? readQuickTodo(line, now, phoneZone(), { rejected, dayFirst: writesDayFirst() })
    : undefined;
  const meanings = {
    due: t('todos.dueLine', { when: quick && dueText(quick.draft) }),
    priority: t(`todos.priorityLine.${quick?.draft.priority ?? 'med'}`),
  };

  function type(text: string): void {
    setLine(text);
    if (!text) setRejected([]);
  }

  function add(): Promise<void> | undefined {
    if (!quick) return undefined;
    // Cleared first, so that the next line can be typed at once. A refused one comes back.
    type('');
    return addTodo(quick.draft).catch((error: unknown) => {
      setLine((typed) => typed || line);
      setRejected(rejected);
      throw error;
    });
  }

  return (
    <Column gap="none">
      <Row>
        <Input
          label={t('todos.quick.label')}
          placeholder={t('todos.quick.placeholder')}
          value={line}
          onChange={type}
          enterKeyHint="done"
          submitBehavior="submit"
          blurOnSubmit={false}
          onSubmitEditing={() => void attempt(add)}
          style={styles.input}
        />
        {quick ? (
          <IconButton filled icon="arrow-up" label={t('todos.quick.add')} onPress={add} />
        ) : (
          <IconButton filled icon="add" label={t('todos.quick.form')} onPress={() => navigation.navigate('Todo')} />
        )}
      </Row>
      <Row wrap style={styles.chips}>
        {(['due', 'priority'] as const).map(
          (part) =>
            !!quick?.words[part] && (
              <Chip
                key={part}
                selected
                icon="close"
                title={meanings[part]}
                label={t('todos.quick.reject', { meaning: meanings[part], words: quick.words[part] })}
                onPress={() => setRejected([...rejected, part])}
              />
            ),
        )}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  input: { flex: 1 },
  chips: { rowGap: 0 },
});
