import './src/native/polyfills';
import { createNativeDependencies } from './src/native/createNativeDependencies';
import { registerApp } from './src/registerApp';

registerApp(createNativeDependencies());
