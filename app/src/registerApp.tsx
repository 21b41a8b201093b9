import { AppRegistry } from 'react-native';
import { name } from '../app.json';
import { App } from './App';
import { registerNotificationHandlers } from './notifications/registerNotificationHandlers';
import type { AppDependencies } from './types/dependencies.type';

export function registerApp(dependencies: AppDependencies): void {
  registerNotificationHandlers(dependencies);
  AppRegistry.registerComponent(name, () => () => (
    <App dependencies={dependencies} />
  ));
}
