import { useNavigation } from '@react-navigation/native';
import { COACH_MINUTES_RANGE } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { CoachForm } from '../../components/coach/CoachForm';
import { CoachIntroCard } from '../../components/coach/CoachIntroCard';
import { Disclaimer } from '../../components/Disclaimer';
import { Chip } from '../../components/forms/Chip';
import { ListCard } from '../../components/layout/ListCard';
import { ListRow } from '../../components/layout/ListRow';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { Tile } from '../../components/Picture';
import { OfflineState } from '../../components/states/ErrorState';
import { Notice } from '../../components/states/Notice';
import { Skeleton, SkeletonList } from '../../components/states/Skeleton';
import { RADII } from '../../constants/layout';
import { getErrorText } from '../../helpers/errorText.helper';
import {
  useBuildCoachSession,
  useCoachRequest,
  useUnsavedCoachSession,
} from '../../hooks/coach/useCoach';
import { useAccount } from '../../hooks/useAccount';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useStepperField } from '../../hooks/useStepperField';
import { usePlanWorkout } from '../../hooks/workouts/usePlanWorkout';
import { getErrorCode } from '../../services/apiClient';
import type { WorkoutsNavigation } from '../../types/routes/workouts.type';

const MINUTES_STEP = 5;

function CoachHeader(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const remainingCount =
    useAccount().data?.remainingQuotas.coachSessions ?? null;
  return (
    <ScreenHeader title={t('coach.title')}>
      {remainingCount !== null && (
        <Chip
          role="button"
          label={t('coach.quota', { count: remainingCount })}
          onPress={() =>
            navigation.navigate(
              'Paywall',
              remainingCount === 0
                ? { exceededQuota: 'coachSessions' }
                : undefined,
            )
          }
        />
      )}
    </ScreenHeader>
  );
}

function UnsavedSessionLink(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<WorkoutsNavigation>();
  const session = useUnsavedCoachSession();
  return (
    session && (
      <ListCard>
        <ListRow
          leading={<Tile picture="clipboard" />}
          title={session.draft.title}
          subtitle={t('coach.unsaved')}
          onPress={() => navigation.navigate('CoachSession', session)}
        />
      </ListCard>
    )
  );
}

function CoachOfflineScreen(): ReactNode {
  const { t } = useTranslation();
  const planWorkout = usePlanWorkout();
  return (
    <Screen header={<ScreenHeader title={t('coach.title')} />}>
      <UnsavedSessionLink />
      <OfflineState>
        <Button
          label={t('coach.planYourself')}
          variant="tonal"
          onPress={planWorkout}
        />
      </OfflineState>
    </Screen>
  );
}

export function CoachScreen(): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [request, setRequest] = useCoachRequest();
  const minutesField = useStepperField({
    quantity: 'minutes',
    range: COACH_MINUTES_RANGE,
    initialValue: request.minutes,
    step: MINUTES_STEP,
  });
  const { buildSession, isPending, error } = useBuildCoachSession();
  if (!isOnline) {
    return <CoachOfflineScreen />;
  }

  function submitRequest(): void {
    if (minutesField.value !== null) {
      const completeRequest = { ...request, minutes: minutesField.value };
      setRequest(completeRequest);
      buildSession(completeRequest);
    }
  }

  return (
    <Screen
      header={<CoachHeader />}
      footer={
        <>
          {error && getErrorCode(error) !== 'quota_exceeded' && (
            <Notice message={getErrorText(error, t)} />
          )}
          <Button
            label={t(isPending ? 'coach.building' : 'coach.build')}
            isLoading={isPending}
            isDisabled={minutesField.value === null}
            onPress={submitRequest}
          />
        </>
      }
    >
      {isPending ? (
        <>
          <Skeleton height={220} radius={RADII.darkCard} />
          <SkeletonList rowCount={6} />
        </>
      ) : (
        <>
          <CoachIntroCard request={request} />
          <UnsavedSessionLink />
          <CoachForm
            request={request}
            minutesField={minutesField}
            onChange={setRequest}
          />
          <Disclaimer />
        </>
      )}
    </Screen>
  );
}
