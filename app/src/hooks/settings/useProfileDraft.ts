import {
  applyProfileChanges,
  type Profile,
  recalculateTargets,
  type Targets,
} from '@sorrel/domain';
import { isEqual, omit } from 'es-toolkit';
import { useState } from 'react';
import { useProfile } from '../../context/ProfileContext';
import { useToday } from '../useClock';
import { useTargets } from '../useDaySummaries';
import { useLatestWeightKg } from './useLatestWeightKg';

export type ProfileDraft = {
  profile: Profile;
  weightKg?: number;
  /** The user has changed a field. */
  isDirty: boolean;
  /** The goal `lose` was replaced because of the BMI limit. */
  isLossRefused: boolean;
  isGoalWeightDropped: boolean;
  currentTargets: Targets;
  /** Set when the edits lead to other targets than the current ones. */
  newTargets: Targets | null;
  updateProfile: (changes: Partial<Profile>) => void;
};

/** Holds only the edited fields, so that saving keeps what another device has changed meanwhile. */
export function useProfileDraft(): ProfileDraft {
  const storedProfile = useProfile();
  const today = useToday();
  const currentTargets = useTargets(today);
  const weightKg = useLatestWeightKg();
  const [changes, setChanges] = useState<Partial<Profile>>({});

  const profile = applyProfileChanges(storedProfile, changes, weightKg);
  const affectsTargets = !isEqual(
    omit(profile, ['displayName']),
    omit(storedProfile, ['displayName']),
  );

  return {
    profile,
    weightKg,
    isDirty: !isEqual({ ...storedProfile, ...changes }, storedProfile),
    isLossRefused: profile.goal !== (changes.goal ?? storedProfile.goal),
    isGoalWeightDropped: profile.goalWeightKg !== storedProfile.goalWeightKg,
    currentTargets,
    newTargets:
      affectsTargets && weightKg !== undefined
        ? recalculateTargets(currentTargets, { ...profile, weightKg }, today)
        : null,
    updateProfile: newChanges =>
      setChanges(previousChanges => ({ ...previousChanges, ...newChanges })),
  };
}
