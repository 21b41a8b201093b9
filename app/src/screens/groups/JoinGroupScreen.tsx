import {
  DEFAULT_SHARE_FLAGS,
  INVITE_CODE_LENGTH,
  inviteCodeSchema,
} from '@sorrel/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { InviteCodeField } from '../../components/groups/InviteCodeField';
import { ShareFlagsSection } from '../../components/groups/ShareFlagsSection';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { useApi } from '../../context/SessionContext';
import { getGroupErrorText } from '../../helpers/groupText.helper';
import { useGroupMutation } from '../../hooks/groups/useGroupMutation';
import { useCacheGroup } from '../../hooks/groups/useGroups';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { joinGroup } from '../../services/groups.service';
import type { GroupsScreenProps } from '../../types/routes/groups.type';

export function JoinGroupScreen({
  navigation,
}: GroupsScreenProps<'JoinGroup'>): ReactNode {
  const { t } = useTranslation();
  const api = useApi();
  const cacheGroup = useCacheGroup();
  const [codeText, setCodeText] = useState('');
  const [errorText, setErrorText] = useState<string>();
  const [shareFlags, setShareFlags] = useState(DEFAULT_SHARE_FLAGS);
  const leaveScreen = useLeaveGuard(codeText !== '');
  const { isPending, mutate } = useGroupMutation({
    mutationFn: (inviteCode: string) =>
      joinGroup(api, { inviteCode, shareFlags }),
    onError: error => setErrorText(getGroupErrorText(error, t)),
    onSuccess(group) {
      cacheGroup(group);
      leaveScreen(() => navigation.replace('Group', { groupId: group.id }));
    },
  });

  function submitForm(): void {
    const { data: inviteCode } = inviteCodeSchema.safeParse(codeText);
    if (inviteCode === undefined) {
      setErrorText(t('groups.join.invalid', { length: INVITE_CODE_LENGTH }));
    } else {
      mutate(inviteCode);
    }
  }

  return (
    <Screen
      header={<ScreenHeader title={t('groups.join.title')} />}
      footer={
        <Button
          label={t('groups.join.submit')}
          isLoading={isPending}
          onPress={submitForm}
        />
      }
    >
      <InviteCodeField
        text={codeText}
        error={errorText}
        onChangeText={text => {
          setCodeText(text);
          setErrorText(undefined);
        }}
      />
      <ShareFlagsSection
        shareFlags={shareFlags}
        onChange={changedFlags =>
          setShareFlags({ ...shareFlags, ...changedFlags })
        }
      />
    </Screen>
  );
}
