import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import type { Memo } from '@/core/plan/memo';
import { attempt } from '@/src/store/feedback';
import { moveItem } from '@/src/store/plan/memos';
import { space } from '@/src/theme';
import { Button, Text } from '../ui';
import { MemoAddBar } from './memo-add-bar';
import { MemoHeading } from './memo-heading';
import { MemoItemRow } from './memo-item-row';

/** A sortable list draws every row, so a long memo is shown a page at a time. */
const PAGE = 60;

export function MemoEditor({ memo }: { memo: Memo }): ReactElement {
  const { t } = useTranslation();
  const scroller = useAnimatedRef<Animated.ScrollView>();
  const followsEnd = useRef(false);
  const [size, setSize] = useState(PAGE);
  const { id, items } = memo;

  function showAdded(): void {
    if (followsEnd.current) scroller.current?.scrollToEnd();
    followsEnd.current = false;
  }

  return (
    <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.fill}>
      <MemoHeading memo={memo} />
      <MemoAddBar memoId={id} onAdd={() => (followsEnd.current = true)} />
      <Animated.ScrollView
        ref={scroller}
        keyboardShouldPersistTaps="handled"
        onContentSizeChange={showAdded}
        style={styles.fill}
        contentContainerStyle={styles.list}
      >
        {items.length === 0 ? (
          <Text tone="muted">{t('memos.noItems')}</Text>
        ) : (
          <Sortable.Grid
            customHandle
            data={items.slice(0, size)}
            rowGap={space.sm}
            overDrag="vertical"
            activeItemScale={1.02}
            dragActivationDelay={0}
            scrollableRef={scroller}
            renderItem={({ item, index }) => (
              <MemoItemRow memoId={id} item={item} index={index} isLast={index === items.length - 1} />
            )}
            onDragEnd={({ key, toIndex }) => void attempt(() => moveItem(id, key, toIndex))}
          />
        )}
        {items.length > size && (
          <Button
            kind="quiet"
            title={t('memos.showRest', { count: items.length - size })}
            onPress={() => setSize(size + PAGE)}
          />
        )}
      </Animated.ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // The last row can scroll clear of the undo toast.
  list: { gap: space.md, paddingHorizontal: space.md, paddingBottom: 2 * space.xl + space.sm },
});
