import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLeave } from '@/hooks/use-leave';
import type { FormStatus } from '@/hooks/use-form';
import { ask } from '@/src/store/feedback';
import { colors, space } from '@/src/theme';
import { Banner } from './banner';
import { Button } from './button';
import { Column } from './layout';
import { Screen } from './screen';

interface Props {
  form: FormStatus;
  saveTitle?: string;
  children: ReactNode;
}

/** Keeps Save above the keyboard, closes when the form is finished, and asks before typed text is lost. */
export function FormScreen({ form, saveTitle, children }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const leave = useLeave();
  const { bottom } = useSafeAreaInsets();

  usePreventRemove(form.dirty && !form.finished, async ({ data }) => {
    const discard = await ask({
      title: t('common.discardTitle'),
      message: t('common.discardMessage'),
      choices: [{ label: t('common.discard'), value: true, danger: true }],
      cancelLabel: t('common.keepEditing'),
    });
    if (discard) navigation.dispatch(data.action);
  });

  useEffect(() => {
    if (form.finished) leave();
  }, [form.finished, leave]);

  return (
    <>
      <Screen keyboardGap={FOOTER_HEIGHT}>{children}</Screen>
      <KeyboardStickyView offset={{ opened: bottom }}>
        <Column style={styles.footer}>
          {!!form.failure && <Banner tone="danger" message={form.failure} />}
          <Button kind="primary" title={saveTitle ?? t('common.save')} busy={form.busy} onPress={form.submit} />
        </Column>
      </KeyboardStickyView>
    </>
  );
}

const FOOTER_HEIGHT = 76;

const styles = StyleSheet.create({
  footer: {
    paddingHorizontal: space.md,
    paddingVertical: 12,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
});
