import type { NativeStackHeaderProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLeave } from '@/hooks/use-leave';
import { colors, space } from '@/src/theme';
import { IconButton, Row, Text } from '../ui';

/** The same on every platform, with a 44-point way back even when the screen was opened by its address. */
export function StackHeader({ options }: NativeStackHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const leave = useLeave();
  const isForm = options.animation === 'slide_from_bottom';
  return (
    <Row gap="xs" style={[styles.header, { paddingTop: top + 6 }]}>
      <IconButton
        icon={isForm ? 'close' : 'chevron-back'}
        label={t(isForm ? 'common.close' : 'common.back')}
        onPress={leave}
      />
      <Text variant="heading" role="heading" numberOfLines={1} style={styles.title}>
        {options.title}
      </Text>
      {options.headerRight?.({ canGoBack: true })}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingHorizontal: space.sm,
    paddingBottom: 6,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  title: { flex: 1 },
});
