import type { ChallengeDefinition } from '@sorrel/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { Button } from '../../components/Button';
import { ChallengeForm } from '../../components/groups/challenges/ChallengeForm';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { useApi } from '../../context/SessionContext';
import { useChallengeDraft } from '../../hooks/groups/useChallengeDraft';
import { useGroupMutation } from '../../hooks/groups/useGroupMutation';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { createChallenge } from '../../services/challenges.service';
import type { GroupsScreenProps } from '../../types/routes/groups.type';

export function CreateChallengeScreen({
  navigation,
  route,
}: GroupsScreenProps<'CreateChallenge'>): ReactNode {
  const { groupId } = route.params;
  const { t } = useTranslation();
  const api = useApi();
  const [challengeId] = useState(() => createUuid());
  const draft = useChallengeDraft();
  const leaveScreen = useLeaveGuard(draft.isDirty);
  const { isPending, mutate } = useGroupMutation({
    mutationFn: (definition: ChallengeDefinition) =>
      createChallenge(api, groupId, { ...definition, id: challengeId }),
  });

  function submitForm(): void {
    if (draft.definition) {
      mutate(draft.definition, {
        onSuccess: () =>
          leaveScreen(() =>
            navigation.replace('Challenge', { groupId, challengeId }),
          ),
      });
    }
  }

  return (
    <Screen
      header={<ScreenHeader title={t('groups.createChallenge.title')} />}
      footer={
        <Button
          label={t('groups.createChallenge.submit')}
          isDisabled={!draft.definition}
          isLoading={isPending}
          onPress={submitForm}
        />
      }
    >
      <ChallengeForm draft={draft} />
    </Screen>
  );
}
