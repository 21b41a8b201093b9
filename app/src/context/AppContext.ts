import { createContext } from 'react';
import type { SettingsStore } from '../storage/SettingsStore';
import type { SessionManager } from '../sync/SessionManager';
import type { AppDependencies } from '../types/dependencies.type';
import { useRequiredContext } from './useRequiredContext';

/** What exists from launch on, whoever is signed in. */
export type AppRuntime = {
  dependencies: AppDependencies;
  deviceSettings: SettingsStore;
  sessionManager: SessionManager;
};

export const AppContext = createContext<AppRuntime | null>(null);

export function useAppRuntime(): AppRuntime {
  return useRequiredContext(AppContext, 'AppContext');
}

export function useDependencies(): AppDependencies {
  return useAppRuntime().dependencies;
}
