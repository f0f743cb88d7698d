import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Memo } from '@/core/plan/memo';
import { useLeave } from '@/hooks/use-leave';
import { ask } from '@/src/store/feedback';
import { changeMemo, clearChecked, copyMemo, deleteMemo, uncheckAll } from '@/src/store/plan/memos';
import { colors, space, typography } from '@/src/theme';
import { Column, IconButton, ProgressBar, Row, Text } from '../ui';
import { MemoText } from './memo-text';

export function MemoHeading({ memo }: { memo: Memo }): ReactElement {
  const { t } = useTranslation();
  const leave = useLeave();
  const { id, title, pinned, items } = memo;
  const done = items.filter((item) => item.checked).length;
  const count = t('memos.checked', { done, total: items.length });

  async function openMenu(): Promise<void> {
    const forChecked = [
      { label: t('memos.uncheckAll'), value: () => uncheckAll(memo) },
      { label: t('memos.clearChecked'), value: () => clearChecked(memo) },
    ];
    const chosen = await ask({
      title,
      choices: [
        { label: t('memos.copy'), value: () => copyMemo(memo) },
        ...(done ? forChecked : []),
        { label: t('memos.delete'), value: () => deleteMemo(memo).then(leave), danger: true },
      ],
    });
    await chosen?.();
  }

  return (
    <Column gap="xs" style={styles.heading}>
      <Row gap="none">
        <MemoText
          label={t('memos.title')}
          saved={title}
          save={(typed) => changeMemo(id, { title: typed })}
          style={styles.title}
        />
        <IconButton
          icon={pinned ? 'pin' : 'pin-outline'}
          tone={pinned ? 'accent' : 'muted'}
          label={t(pinned ? 'memos.unpin' : 'memos.pin')}
          onPress={() => changeMemo(id, { pinned: !pinned })}
        />
        <IconButton icon="ellipsis-horizontal" label={t('memos.actions')} onPress={openMenu} />
      </Row>
      {items.length > 0 && (
        <Row>
          <Column grow>
            <ProgressBar label={count} fraction={done / items.length} tone="success" />
          </Column>
          <Text variant="caption" tone="muted">
            {count}
          </Text>
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: space.md, paddingTop: space.sm },
  title: {
    ...typography.heading,
    paddingHorizontal: 0,
    paddingVertical: space.sm,
    borderWidth: 0,
    backgroundColor: colors.background,
  },
});
