import type { Profile } from '@sorrel/domain';
import { createContext } from 'react';
import { useRequiredContext } from './useRequiredContext';

export const ProfileContext = createContext<Profile | null>(null);

/** Available on every screen after onboarding. */
export function useProfile(): Profile {
  return useRequiredContext(ProfileContext, 'ProfileContext');
}
