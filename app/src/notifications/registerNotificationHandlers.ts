import type { AppDependencies } from '../types/dependencies.type';

export function registerNotificationHandlers(
  _dependencies: AppDependencies,
): void {}
