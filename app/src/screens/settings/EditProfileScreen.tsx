import {
  calculateEnergyBreakdown,
  MAX_DISPLAY_NAME_LENGTH,
  type Targets,
} from '@sorrel/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { TextField } from '../../components/forms/TextField';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { BodyFields } from '../../components/settings/BodyFields';
import { GoalFields } from '../../components/settings/GoalFields';
import { NewTargetsSheet } from '../../components/settings/NewTargetsSheet';
import { Notice } from '../../components/states/Notice';
import { EnergyFloorNotice } from '../../components/targets/EnergyFloorNotice';
import {
  type ProfileDraft,
  useProfileDraft,
} from '../../hooks/settings/useProfileDraft';
import { useSaveSettings } from '../../hooks/settings/useSaveSettings';
import { useToday } from '../../hooks/useClock';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';

function GoalNotice({ draft }: { draft: ProfileDraft }): ReactNode {
  const { profile, weightKg, isLossRefused } = draft;
  const { t } = useTranslation();
  const today = useToday();

  if (weightKg === undefined) {
    return (
      <Notice
        tone="info"
        icon="information-outline"
        message={t('settings.profile.weightMissing')}
      />
    );
  }
  if (isLossRefused) {
    return (
      <Notice
        tone="info"
        icon="heart-outline"
        message={t('profile.lossNotOffered')}
      />
    );
  }
  return (
    <EnergyFloorNotice
      breakdown={calculateEnergyBreakdown({ ...profile, weightKg }, today)}
    />
  );
}

function GoalSection({ draft }: { draft: ProfileDraft }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('settings.profile.planSection')} />
      <GoalFields draft={draft} />
      <GoalNotice draft={draft} />
      {draft.isGoalWeightDropped && (
        <Notice
          tone="neutral"
          icon="flag-remove-outline"
          message={t('settings.profile.goalWeightDropped')}
        />
      )}
    </>
  );
}

export function EditProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const draft = useProfileDraft();
  const saveSettings = useSaveSettings();
  const leaveScreen = useLeaveGuard(draft.isDirty);
  const [isReviewingTargets, setIsReviewingTargets] = useState(false);
  const isNameBlank = draft.profile.displayName?.trim() === '';

  function saveProfile(targets?: Targets): void {
    const undoMessage = t(
      targets ? 'settings.targets.saved' : 'settings.profile.saved',
    );
    if (saveSettings({ profile: draft.profile, targets, undoMessage })) {
      setIsReviewingTargets(false);
      leaveScreen();
    }
  }

  return (
    <Screen
      header={<ScreenHeader title={t('settings.profile.title')} />}
      hasFooterBar
      footer={
        <Button
          label={t('common.save')}
          isDisabled={!(draft.isDirty || draft.isLossRefused) || isNameBlank}
          onPress={() =>
            draft.newTargets ? setIsReviewingTargets(true) : saveProfile()
          }
        />
      }
    >
      <TextField
        label={t('profile.displayName')}
        icon="account-outline"
        value={draft.profile.displayName ?? ''}
        onChangeText={displayName => draft.updateProfile({ displayName })}
        error={isNameBlank ? t('common.validation.name') : undefined}
        maxLength={MAX_DISPLAY_NAME_LENGTH}
        autoComplete="given-name"
        autoCapitalize="words"
      />
      <GoalSection draft={draft} />
      <SectionHeader title={t('settings.profile.bodySection')} />
      <BodyFields draft={draft} />
      {isReviewingTargets && draft.newTargets && (
        <NewTargetsSheet
          currentTargets={draft.currentTargets}
          newTargets={draft.newTargets}
          onAccept={saveProfile}
          onDecline={saveProfile}
          onClose={() => setIsReviewingTargets(false)}
        />
      )}
    </Screen>
  );
}
