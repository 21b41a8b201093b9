import {
  type Challenge,
  findMissingShareFlag,
  type Group,
} from '@sorrel/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../context/FormatContext';
import { useApi } from '../../../context/SessionContext';
import { useConfirmedAction } from '../../../hooks/groups/useConfirmedAction';
import { useGroupMutation } from '../../../hooks/groups/useGroupMutation';
import {
  joinChallenge,
  leaveChallenge,
} from '../../../services/challenges.service';
import { updateShareFlags } from '../../../services/groups.service';
import { Button } from '../../Button';
import { Notice } from '../../states/Notice';

type Props = { group: Group; challenge: Challenge };

/** Says which count becomes visible, and offers to switch on the share flag that it requires. */
export function JoinChallengeButton({ group, challenge }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const missingFlag = findMissingShareFlag(challenge.type, group.shareFlags);
  const visibility = t(`groups.challengeTypes.${challenge.type}.visibility`, {
    start: formatDate(challenge.start, 'dayMonth'),
    end: formatDate(challenge.end, 'dayMonth'),
  });
  const { isPending, startAction } = useConfirmedAction({
    title: t('groups.participation.joinTitle'),
    message: missingFlag
      ? `${visibility}\n\n${t('groups.participation.flagRequired', { name: t(`groups.shareFlags.${missingFlag}.name`) })}`
      : visibility,
    confirmLabel: t(
      missingFlag
        ? 'groups.participation.shareAndJoin'
        : 'groups.participation.confirmJoin',
    ),
    async sendRequest(api) {
      if (missingFlag) {
        await updateShareFlags(api, group.id, { [missingFlag]: true });
      }
      await joinChallenge(api, challenge);
    },
  });

  return (
    <Button
      label={t('groups.participation.join')}
      isLoading={isPending}
      onPress={startAction}
    />
  );
}

export function LeaveChallengeButton({
  challenge,
}: Pick<Props, 'challenge'>): ReactNode {
  const { t } = useTranslation();
  const { isPending, startAction } = useConfirmedAction({
    title: t('groups.participation.leaveTitle'),
    message: t(
      challenge.state === 'ended'
        ? 'groups.participation.leaveEndedMessage'
        : 'groups.participation.leaveMessage',
    ),
    confirmLabel: t('groups.participation.confirmLeave'),
    isDestructive: true,
    sendRequest: api => leaveChallenge(api, challenge),
  });

  return (
    <Button
      label={t('groups.participation.leave')}
      variant="outlined"
      isLoading={isPending}
      onPress={startAction}
    />
  );
}

/** For a participant who has switched off the share flag that the challenge requires. */
export function HiddenRowNotice({ group, challenge }: Props): ReactNode {
  const { t } = useTranslation();
  const api = useApi();
  const missingFlag = findMissingShareFlag(challenge.type, group.shareFlags);
  const { mutate } = useGroupMutation({
    mutationFn: (flagName: string) =>
      updateShareFlags(api, group.id, { [flagName]: true }),
  });
  if (!challenge.hasJoined || !missingFlag) {
    return null;
  }
  const name = t(`groups.shareFlags.${missingFlag}.name`);

  return (
    <Notice
      icon="eye-off-outline"
      message={t('groups.participation.hidden', { name })}
      action={{
        label: t('groups.sharing.toggle', { name }),
        onPress: () => mutate(missingFlag),
      }}
    />
  );
}
