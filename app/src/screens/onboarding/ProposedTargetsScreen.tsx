import { calculateTargets, PROFILE_ID, type Targets } from '@sorrel/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Disclaimer } from '../../components/Disclaimer';
import { OnboardingPage } from '../../components/onboarding/OnboardingPage';
import { TargetsBreakdown } from '../../components/targets/TargetsBreakdown';
import { TargetsCard } from '../../components/targets/TargetsCard';
import { TargetsSheet } from '../../components/targets/TargetsSheet';
import { useDependencies } from '../../context/AppContext';
import { useOnboardingDraft } from '../../context/OnboardingDraftContext';
import { useWriteRecords } from '../../hooks/useWriteRecords';

export function ProposedTargetsScreen(): ReactNode {
  const { t } = useTranslation();
  const { clock } = useDependencies();
  const writeRecords = useWriteRecords();
  const { draft, targetInputs, today } = useOnboardingDraft();
  const [adjustedTargets, setAdjustedTargets] = useState<Targets>();
  const [isAdjusting, setIsAdjusting] = useState(false);

  if (!targetInputs || !draft.consent) {
    return null;
  }
  const targets = adjustedTargets ?? calculateTargets(targetInputs, today);
  const profile = { ...draft, ...targetInputs, timeZone: clock.getTimeZone() };

  const finishOnboarding = (): boolean =>
    writeRecords([
      { type: 'profile', id: PROFILE_ID, data: profile },
      { type: 'targets', id: today, data: targets },
      {
        type: 'weight_entry',
        id: today,
        data: { date: today, kg: targetInputs.weightKg, origin: 'manual' },
      },
    ]);

  return (
    <OnboardingPage
      step="ProposedTargets"
      title={t('onboarding.targets.title')}
      footer={
        <>
          <Button
            label={t('onboarding.targets.start')}
            onPress={finishOnboarding}
          />
          <Button
            label={t('profile.targets.adjust')}
            variant="text"
            isCompact
            onPress={() => setIsAdjusting(true)}
          />
        </>
      }
    >
      <TargetsCard targets={targets} />
      <TargetsBreakdown inputs={targetInputs} targets={targets} today={today} />
      <Disclaimer />
      {isAdjusting && (
        <TargetsSheet
          targets={targets}

          onSave={savedTargets => {
            setAdjustedTargets(savedTargets);
            setIsAdjusting(false);
          }}
          onClose={() => setIsAdjusting(false)}
        />
      )}
    </OnboardingPage>
  );
}
