import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radius, tones, typography } from '@/src/theme';
import { Column } from './layout';
import { Text } from './text';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

/** A label above any input, and its hint or error below. */
export function Field({ label, hint, error, children }: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <Column gap="xs">
      <Text variant="label" tone="muted">
        {label}
      </Text>
      {children}
      {!!(error ?? hint) && (
        <Text variant="caption" tone={error ? 'danger' : 'muted'} role={error ? 'alert' : undefined}>
          {error ?? hint}
        </Text>
      )}
    </Column>
  );
}

export const inputStyles = StyleSheet.create({
  box: {
    minHeight: 48,
    paddingHorizontal: 12,
    paddingVertical: 12,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  text: { fontFamily: typography.body.fontFamily, fontSize: typography.body.fontSize, color: tones.text },
  invalid: { borderColor: colors.dangerText },
});
