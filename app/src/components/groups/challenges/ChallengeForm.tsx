import { CHALLENGE_TYPES } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ChallengeDraft } from '../../../hooks/groups/useChallengeDraft';
import { OptionCard } from '../../forms/OptionCard';
import { Stepper } from '../../forms/Stepper';
import { SectionHeader } from '../../layout/SectionHeader';
import { ChallengeDatesInput } from './ChallengeDatesInput';
import { CHALLENGE_PICTURES } from './ChallengeHeading';

export function ChallengeForm({ draft }: { draft: ChallengeDraft }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {CHALLENGE_TYPES.map(type => (
        <OptionCard
          key={type}
          picture={CHALLENGE_PICTURES[type]}
          title={t(`groups.challengeTypes.${type}.name`)}
          description={t(`groups.challengeTypes.${type}.rule`)}
          isSelected={type === draft.type}
          onPress={() => draft.updateValues({ type })}
        />
      ))}
      <SectionHeader title={t('groups.createChallenge.dates')} />
      <ChallengeDatesInput
        start={draft.start}
        end={draft.end}
        onChange={draft.updateValues}
      />
      <SectionHeader title={t('groups.createChallenge.target')} />
      <Stepper
        label={t('groups.createChallenge.target')}
        text={draft.targetText}
        unitLabel={t(
          draft.type === 'workouts'
            ? 'groups.createChallenge.workoutUnit'
            : 'groups.createChallenge.dayUnit',
          { count: draft.definition?.target ?? 0 },
        )}
        error={draft.targetError}
        onChangeText={targetText => draft.updateValues({ targetText })}
        onStep={draft.stepTarget}
      />
    </>
  );
}
