import { type NavigationProp, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAppRuntime } from '../../context/AppContext';
import { useOnboardingDraft } from '../../context/OnboardingDraftContext';
import {
  ONBOARDING_STEPS,
  type OnboardingStackParams,
  type OnboardingStep,
} from '../../types/routes/start.type';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { PageIntro } from '../layout/PageIntro';
import { Screen } from '../layout/Screen';
import { ScreenHeader } from '../layout/ScreenHeader';
import { ProgressBar } from '../progress/ProgressBar';

type Props = {
  step: OnboardingStep;
  title: string;
  message?: string;
  isAnswered?: boolean;
  /** Replaces the Continue button. */
  footer?: ReactNode;
  children: ReactNode;
};

export function OnboardingPage({
  step,
  title,
  message,
  isAnswered,
  footer,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<NavigationProp<OnboardingStackParams>>();
  const { sessionManager } = useAppRuntime();
  const { draft } = useOnboardingDraft();
  const steps = ONBOARDING_STEPS.filter(
    name => name !== 'WeeklyRate' || draft.goal !== 'keep',
  );
  const stepIndex = steps.indexOf(step);
  const nextStep = steps[stepIndex + 1];

  return (
    <Screen
      header={
        <ScreenHeader leading={stepIndex === 0 ? 'none' : 'back'}>
          {stepIndex === 0 && (
            <IconButton
              icon="close"
              label={t('sync.signOut')}
              onPress={() => sessionManager.signOut('requested')}
            />
          )}
          <ProgressBar
            progress={(stepIndex + 1) / steps.length}
            height={8}
            style={styles.progress}
          />
          <AppText variant="caption" color="textMuted">
            {t('onboarding.progress', {
              step: stepIndex + 1,
              total: steps.length,
            })}
          </AppText>
        </ScreenHeader>
      }
      footer={
        footer ??
        (nextStep && (
          <Button
            label={t('common.continue')}
            isDisabled={!isAnswered}
            onPress={() => navigation.navigate(nextStep)}
          />
        ))
      }
    >
      <PageIntro title={title} message={message} />
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { flex: 1, marginHorizontal: 4 },
});
