import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

/** Rises like a modal. A native one would cover the toast, the voice sheet and the Stop button. */
export function formOptions(title: string): NativeStackNavigationOptions {
  return { title, animation: 'slide_from_bottom' };
}
