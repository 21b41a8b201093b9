import type { ReactNode } from 'react';

export function SettingsNavigator(): ReactNode {
  return null;
}
