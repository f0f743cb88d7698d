import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { tones, typography, type Tone } from '@/src/theme';

interface Props extends TextProps {
  variant?: keyof typeof typography;
  tone?: Tone;
  center?: boolean;
}

export function Text({ variant = 'body', tone = 'text', center, style, ...rest }: Props): ReactElement {
  const isLarge = variant === 'title' || variant === 'display';
  return (
    <NativeText
      maxFontSizeMultiplier={isLarge ? 1.4 : 2}
      {...rest}
      style={[typography[variant], { color: tones[tone] }, center && { textAlign: 'center' }, style]}
    />
  );
}
