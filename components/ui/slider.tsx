import NativeSlider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { colors, TOUCH_TARGET } from '@/src/theme';
import type { SliderProps } from './slider-type';

export function Slider({ label, valueText, min, max, onChange, onCommit, ...rest }: SliderProps): ReactElement {
  return (
    <NativeSlider
      {...rest}
      accessibilityRole="adjustable"
      accessibilityLabel={label}
      accessibilityValue={{ text: valueText }}
      minimumValue={min}
      maximumValue={max}
      onValueChange={onChange}
      onSlidingComplete={onCommit}
      minimumTrackTintColor={colors.accent}
      maximumTrackTintColor={colors.outline}
      thumbTintColor={colors.accent}
      style={{ height: TOUCH_TARGET }}
    />
  );
}
