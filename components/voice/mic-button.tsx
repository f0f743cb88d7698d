import type { ReactElement } from 'react';
import { IconButton } from '../ui';

export function MicButton(_props: { size: 'small' | 'large' }): ReactElement {
  return <IconButton icon="mic" label="Speak" filled onPress={() => undefined} />;
}
