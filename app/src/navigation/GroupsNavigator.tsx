import type { ReactNode } from 'react';

export function GroupsNavigator(): ReactNode {
  return null;
}
