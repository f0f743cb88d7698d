import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from './button';
import { Field, type FieldProps } from './field';
import { Column, Row } from './layout';
import { MomentInput } from './moment-input';
import type { MomentInputProps } from './moment-input-type';

interface Props extends FieldProps, Omit<MomentInputProps, 'invalid'> {
  /** Makes the field optional. */
  onClear?(): void;
}

/** A date or a time, through the platform's own picker. */
export function MomentField({ hint, error, onClear, ...input }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Field label={input.label} hint={hint} error={error}>
      <Row gap="none">
        <Column grow>
          <MomentInput {...input} invalid={!!error} />
        </Column>
        {onClear && !!input.value && (
          <IconButton
            icon="close-circle"
            tone="muted"
            label={t('common.clear', { label: input.label })}
            onPress={onClear}
          />
        )}
      </Row>
    </Field>
  );
}
