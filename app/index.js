import 'react-native-get-random-values';
import { createNativeDependencies } from './src/native/createNativeDependencies';
import { registerApp } from './src/registerApp';

registerApp(createNativeDependencies());
