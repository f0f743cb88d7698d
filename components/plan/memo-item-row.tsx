import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';
import type { MemoItem } from '@/core/plan/memo';
import { ask } from '@/src/store/feedback';
import { changeItem, deleteItem, moveItem, turnIntoTodo } from '@/src/store/plan/memos';
import { colors, radius, space, TOUCH_TARGET } from '@/src/theme';
import { Icon, IconButton, Press, Row, Text } from '../ui';
import { MemoText } from './memo-text';

interface Props {
  memoId: string;
  item: MemoItem;
  index: number;
  isLast: boolean;
}

export function MemoItemRow({ memoId, item, index, isLast }: Props): ReactElement {
  const { t } = useTranslation();
  const [editing, setEditing] = useState(false);
  const { id, text, checked } = item;

  async function openMenu(): Promise<void> {
    const chosen = await ask<() => Promise<unknown>>({
      title: text,
      choices: [
        { label: t('memos.toTodo'), value: () => turnIntoTodo(memoId, item) },
        ...(index > 0 ? [{ label: t('memos.moveUp'), value: () => moveItem(memoId, id, index - 1) }] : []),
        ...(isLast ? [] : [{ label: t('memos.moveDown'), value: () => moveItem(memoId, id, index + 1) }]),
        { label: t('common.delete'), value: () => deleteItem(memoId, item), danger: true },
      ],
    });
    await chosen?.();
  }

  return (
    <Row gap="none" style={styles.row}>
      <Press
        role="checkbox"
        label={text}
        aria-checked={checked}
        onPress={() => changeItem(memoId, id, { checked: !checked })}
        style={styles.square}
      >
        <Icon name={checked ? 'checkbox' : 'square-outline'} size={24} tone={checked ? 'success' : 'accent'} />
      </Press>
      {editing ? (
        <MemoText
          autoFocus
          label={t('memos.itemText')}
          saved={text}
          save={(typed) => changeItem(memoId, id, { text: typed })}
          onDone={() => setEditing(false)}
        />
      ) : (
        <Press label={t('memos.editItem', { text })} onPress={() => setEditing(true)} style={styles.text}>
          <Text tone={checked ? 'muted' : 'text'} style={checked && styles.struck}>
            {text}
          </Text>
        </Press>
      )}
      <IconButton icon="ellipsis-vertical" tone="muted" label={t('memos.actionsFor', { text })} onPress={openMenu} />
      <Sortable.Handle>
        {/* Hidden from screen readers, which move an item through its menu. */}
        <View aria-hidden testID="drag-handle" style={styles.square}>
          <Icon name="reorder-two" size={24} tone="muted" />
        </View>
      </Sortable.Handle>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { backgroundColor: colors.card, borderRadius: radius.md, borderWidth: 1, borderColor: colors.border },
  square: { width: TOUCH_TARGET, height: 48, alignItems: 'center', justifyContent: 'center' },
  text: { flex: 1, paddingVertical: space.sm },
  struck: { textDecorationLine: 'line-through' },
});
