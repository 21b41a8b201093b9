import { WEIGHT_KG_RANGE } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { OnboardingPage } from '../../components/onboarding/OnboardingPage';
import { HeightInput } from '../../components/profile/HeightInput';
import { RulerInput } from '../../components/profile/RulerInput';
import { UnitControl } from '../../components/profile/UnitControl';
import { useOnboardingDraft } from '../../context/OnboardingDraftContext';

export function HeightScreen(): ReactNode {
  const { t } = useTranslation();
  const { draft, updateDraft } = useOnboardingDraft();

  return (
    <OnboardingPage
      step="Height"
      title={t('onboarding.height.title')}
      message={t('onboarding.height.message')}
      isAnswered={draft.heightCm !== undefined}
    >
      <UnitControl
        quantity="height"
        units={draft.units}
        onChange={units => updateDraft({ units })}
        style={styles.unitControl}
      />
      <HeightInput
        key={draft.units.height}
        initialCm={draft.heightCm}
        onChange={heightCm => updateDraft({ heightCm })}
      />
    </OnboardingPage>
  );
}

export function StartWeightScreen(): ReactNode {
  const { t } = useTranslation();
  const { draft, updateDraft } = useOnboardingDraft();

  return (
    <OnboardingPage
      step="StartWeight"
      title={t('onboarding.weight.title')}
      message={t('onboarding.weight.message')}
      isAnswered={draft.weightKg !== undefined}
    >
      <UnitControl
        quantity="weight"
        units={draft.units}
        onChange={units => updateDraft({ units })}
        style={styles.unitControl}
      />
      <RulerInput
        key={draft.units.weight}
        quantity="weight"
        range={WEIGHT_KG_RANGE}
        initialValue={draft.weightKg}
        onChange={weightKg => updateDraft({ weightKg })}
      />
    </OnboardingPage>
  );
}

const styles = StyleSheet.create({
  unitControl: { width: 170, alignSelf: 'center', marginVertical: 16 },
});
