import 'react-native-get-random-values';
import { registerRootComponent } from 'expo';
import { Root } from './app/root';
import { startCrashReports } from './src/platform/crash-reports';

startCrashReports();
registerRootComponent(Root);
