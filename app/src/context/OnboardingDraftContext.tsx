import {
  type Consent,
  getLocalDate,
  type LocalDate,
  METRIC_UNITS,
  type TargetInputs,
  type Units,
} from '@sorrel/domain';
import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  useState,
} from 'react';
import { useDependencies } from './AppContext';
import { FormatProvider } from './FormatContext';
import { useRequiredContext } from './useRequiredContext';

/** An answer is `undefined` until it has been given and is valid. */
type OnboardingDraft = Partial<TargetInputs> & {
  consent?: Consent;
  displayName: string;
  units: Units;
};

type OnboardingState = {
  draft: OnboardingDraft;
  updateDraft: (changes: Partial<OnboardingDraft>) => void;
  /** Defined once every question that the targets depend on is answered. */
  targetInputs?: TargetInputs;
  today: LocalDate;
};

const INITIAL_DRAFT: OnboardingDraft = {
  displayName: '',
  units: METRIC_UNITS,
  heightCm: 170,
  weightKg: 70,
  weeklyRateKg: 0,
};

const OnboardingDraftContext = createContext<OnboardingState | null>(null);

function getTargetInputs({
  sex,
  birthDate,
  heightCm,
  weightKg,
  activityLevel,
  goal,
  weeklyRateKg = 0,
}: OnboardingDraft): TargetInputs | undefined {
  return sex && birthDate && heightCm && weightKg && activityLevel && goal
    ? { sex, birthDate, heightCm, weightKg, activityLevel, goal, weeklyRateKg }
    : undefined;
}

/** Holds the answers in memory. Nothing is stored or uploaded before the last step. */
export function OnboardingDraftProvider({
  children,
}: PropsWithChildren): ReactNode {
  const { clock } = useDependencies();
  const [draft, setDraft] = useState(INITIAL_DRAFT);
  const state: OnboardingState = {
    draft,
    updateDraft: changes =>
      setDraft(previousDraft => ({ ...previousDraft, ...changes })),
    targetInputs: getTargetInputs(draft),
    today: getLocalDate(clock.getNowMs(), clock.getTimeZone()),
  };

  return (
    <OnboardingDraftContext value={state}>
      <FormatProvider units={draft.units}>{children}</FormatProvider>
    </OnboardingDraftContext>
  );
}

export function useOnboardingDraft(): OnboardingState {
  return useRequiredContext(OnboardingDraftContext, 'OnboardingDraftContext');
}
