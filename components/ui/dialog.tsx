import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useFeedback } from '@/src/store/feedback';
import { colors, MAX_CONTENT_WIDTH, radius, space } from '@/src/theme';
import { Button } from './button';
import { Card } from './card';
import { Text } from './text';

/** Shows the question from `ask`. `footer` stays in reach above the scrim. */
export function DialogHost({ footer }: { footer: ReactNode }): ReactElement | null {
  const { t } = useTranslation();
  const dialog = useFeedback((feedback) => feedback.dialog);
  if (!dialog) return null;
  const { title, message, choices, cancelLabel, answer } = dialog;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={() => answer(undefined)}
    >
      <SafeAreaView style={styles.scrim}>
        <ScrollView contentContainerStyle={styles.center}>
          <Card style={styles.card}>
            <Text variant="heading" role="heading" center>
              {title}
            </Text>
            {!!message && (
              <Text tone="muted" center style={styles.message}>
                {message}
              </Text>
            )}
            {choices.map(({ label, value, danger }) => (
              <Button key={label} title={label} kind={danger ? 'danger' : 'secondary'} onPress={() => answer(value)} />
            ))}
            <Button kind="quiet" title={cancelLabel ?? t('common.cancel')} onPress={() => answer(undefined)} />
          </Card>
        </ScrollView>
        {footer}
      </SafeAreaView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  center: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.lg },
  card: { width: '100%', maxWidth: MAX_CONTENT_WIDTH - 2 * space.lg, padding: space.lg, borderRadius: radius.lg },
  message: { marginBottom: space.sm },
});
