import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { colors, TOUCH_TARGET } from '@/src/theme';
import { IconButton } from './button';
import { Field, inputStyles, type FieldProps } from './field';
import { Icon } from './icon';

interface InputProps extends Omit<TextInputProps, 'onChange' | 'onChangeText'> {
  label: string;
  onChange(text: string): void;
  ref?: Ref<TextInput>;
}

/** A bare input, for where its purpose is plain without a visible label. */
export function Input({ label, onChange, style, ...rest }: InputProps): ReactElement {
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={colors.muted}
      keyboardAppearance="dark"
      maxFontSizeMultiplier={2}
      onChangeText={onChange}
      {...rest}
      style={[inputStyles.box, inputStyles.text, styles.shrinks, style]}
    />
  );
}

export function TextField({ hint, error, style, ...input }: InputProps & FieldProps): ReactElement {
  return (
    <Field label={input.label} hint={hint} error={error}>
      <Input {...input} style={[input.multiline && styles.multiline, !!error && inputStyles.invalid, style]} />
    </Field>
  );
}

export function SearchField({ label, ...input }: InputProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.search}>
      <Input
        role="searchbox"
        label={label}
        placeholder={label}
        autoCorrect={false}
        enterKeyHint="search"
        {...input}
        style={styles.searchInput}
      />
      <View style={styles.lens}>
        <Icon name="search" size={20} tone="muted" />
      </View>
      {!!input.value && (
        <View style={styles.clear}>
          <IconButton
            icon="close-circle"
            tone="muted"
            label={t('common.clear', { label })}
            onPress={() => input.onChange('')}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  shrinks: { minWidth: 0 },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
  search: { justifyContent: 'center' },
  searchInput: { paddingHorizontal: TOUCH_TARGET },
  lens: { position: 'absolute', left: 14, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 2 },
});
