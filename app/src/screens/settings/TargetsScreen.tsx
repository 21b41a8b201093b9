import {
  applyProfileChanges,
  recalculateTargets,
  type Targets,
} from '@sorrel/domain';
import { isEqual } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Disclaimer } from '../../components/Disclaimer';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ActivityAdjustmentCard } from '../../components/settings/ActivityAdjustmentCard';
import { NewTargetsSheet } from '../../components/settings/NewTargetsSheet';
import { TargetsBreakdown } from '../../components/targets/TargetsBreakdown';
import { TargetsCard } from '../../components/targets/TargetsCard';
import { TargetsSheet } from '../../components/targets/TargetsSheet';
import { useProfile } from '../../context/ProfileContext';
import { useLatestWeightKg } from '../../hooks/settings/useLatestWeightKg';
import { useSaveSettings } from '../../hooks/settings/useSaveSettings';
import { useToday } from '../../hooks/useClock';
import { useTargets } from '../../hooks/useDaySummaries';

type ActionsProps = {
  targets: Targets;
  calculatedTargets: Targets | null;
};

function TargetsActions({
  targets,
  calculatedTargets,
}: ActionsProps): ReactNode {
  const { t } = useTranslation();
  const saveSettings = useSaveSettings();
  const [openSheet, setOpenSheet] = useState<'manual' | 'calculated' | null>(
    null,
  );
  const closeSheet = (): void => setOpenSheet(null);

  function saveTargets(newTargets: Targets): void {
    if (
      isEqual(newTargets, targets) ||
      saveSettings({
        targets: newTargets,
        undoMessage: t('settings.targets.saved'),
      })
    ) {
      closeSheet();
    }
  }

  return (
    <>
      <Button
        label={t('profile.targets.adjust')}
        icon="tune-variant"
        onPress={() => setOpenSheet('manual')}
      />
      {calculatedTargets && (
        <Button
          label={t('settings.targets.recalculate')}
          variant="text"
          isCompact
          onPress={() => setOpenSheet('calculated')}
        />
      )}
      {openSheet === 'manual' && (
        <TargetsSheet
          targets={targets}

          onSave={saveTargets}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'calculated' && calculatedTargets && (
        <NewTargetsSheet
          currentTargets={targets}
          newTargets={calculatedTargets}
          onAccept={saveTargets}
          onDecline={closeSheet}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

export function TargetsScreen(): ReactNode {
  const { t } = useTranslation();
  const profile = useProfile();
  const today = useToday();
  const targets = useTargets(today);
  const weightKg = useLatestWeightKg();
  // The latest weight can rule out the stored goal.
  const inputs =
    weightKg === undefined
      ? null
      : { ...applyProfileChanges(profile, {}, weightKg), weightKg };

  return (
    <Screen
      header={<ScreenHeader title={t('settings.targets.title')} />}
      hasFooterBar
      footer={
        <TargetsActions
          targets={targets}
          calculatedTargets={
            inputs && recalculateTargets(targets, inputs, today)
          }
        />
      }
    >
      <TargetsCard targets={targets} />
      <ActivityAdjustmentCard targets={targets} />
      {inputs && (
        <TargetsBreakdown
          inputs={inputs}
          targets={targets}
          today={today}
          adjustmentLabel={t('settings.targets.difference')}
        />
      )}
      <Disclaimer />
    </Screen>
  );
}
