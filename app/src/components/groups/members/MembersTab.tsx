import { type Group, MAX_MEMBER_COUNT, type ShareFlags } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../../context/SessionContext';
import { useGroupMutation } from '../../../hooks/groups/useGroupMutation';
import { updateShareFlags } from '../../../services/groups.service';
import { AppText } from '../../AppText';
import { ListCard } from '../../layout/ListCard';
import { SectionHeader } from '../../layout/SectionHeader';
import { ShareFlagsSection } from '../ShareFlagsSection';
import { TabPage } from '../TabPage';
import { GroupActions } from './GroupActions';
import { MemberRow } from './MemberRow';

type Props = { group: Group; onLeft: () => void };

export function MembersTab({ group, onLeft }: Props): ReactNode {
  const { t } = useTranslation();
  const api = useApi();
  const flagsUpdate = useGroupMutation({
    scope: { id: 'shareFlags' },
    mutationFn: (shareFlags: Partial<ShareFlags>) =>
      updateShareFlags(api, group.id, shareFlags),
  });
  const pendingFlags = flagsUpdate.isPending ? flagsUpdate.variables : {};

  return (
    <TabPage>
      <ShareFlagsSection
        shareFlags={{ ...group.shareFlags, ...pendingFlags }}
        onChange={changedFlags =>
          flagsUpdate.mutate({ ...pendingFlags, ...changedFlags })
        }
      />
      <SectionHeader title={t('groups.tabs.members')}>
        <AppText variant="small" color="textMuted">
          {t('groups.members.capacity', {
            memberCount: group.members.length,
            maxMemberCount: MAX_MEMBER_COUNT,
          })}
        </AppText>
      </SectionHeader>
      <ListCard>
        {group.members.map(member => (
          <MemberRow key={member.userId} group={group} member={member} />
        ))}
      </ListCard>
      <GroupActions group={group} onLeft={onLeft} />
    </TabPage>
  );
}
