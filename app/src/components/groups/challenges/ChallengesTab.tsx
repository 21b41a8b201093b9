import type { Group } from '@sorrel/domain';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useChallenges } from '../../../hooks/groups/useChallenges';
import { useIsOwner } from '../../../hooks/groups/useGroups';
import { SectionHeader } from '../../layout/SectionHeader';
import { EmptyState } from '../../states/EmptyState';
import { QueryFallback } from '../QueryStates';
import { TabPage } from '../TabPage';
import { ChallengeCard } from './ChallengeCard';

export function ChallengesTab({ group }: { group: Group }): ReactNode {
  const { t } = useTranslation();
  const isOwner = useIsOwner(group);
  const query = useChallenges(group.id);
  const challenges = query.data;

  return (
    <TabPage>
      {!challenges && <QueryFallback query={query} />}
      {challenges?.length === 0 && (
        <EmptyState
          picture="trophy"
          title={t('groups.challenges.empty.title')}
          message={t(
            isOwner
              ? 'groups.challenges.empty.ownerMessage'
              : 'groups.challenges.empty.memberMessage',
          )}
        />
      )}
      {challenges?.map((challenge, index) => (
        <Fragment key={challenge.id}>
          {challenge.state !== challenges[index - 1]?.state && (
            <SectionHeader
              title={t(`groups.challenges.states.${challenge.state}`)}
            />
          )}
          <ChallengeCard
            challenge={challenge}
            isDark={index === 0 && challenge.state === 'active'}
          />
        </Fragment>
      ))}
    </TabPage>
  );
}
