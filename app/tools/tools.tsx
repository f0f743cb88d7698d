import type { ReactElement } from 'react';
import { Screen } from '@/components/ui';

export function ToolsScreen(): ReactElement {
  return <Screen>{null}</Screen>;
}
