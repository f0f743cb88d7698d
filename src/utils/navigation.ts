import { createNavigationContainerRef } from '@react-navigation/native';

/** For what opens a screen from outside one: the voice sheet, a notification, a floating bar. */
export const navigation = createNavigationContainerRef();
