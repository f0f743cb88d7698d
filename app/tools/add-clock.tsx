import type { ReactElement } from 'react';
import { CityPicker } from '@/components/tools/city-picker';
import { Screen } from '@/components/ui';
import { useLeave } from '@/hooks/use-leave';
import { addClock } from '@/src/store/tools/clocks';

export function AddClockScreen(): ReactElement {
  const leave = useLeave();
  return (
    <Screen>
      <CityPicker onPick={(city) => addClock(city).then(leave)} />
    </Screen>
  );
}
