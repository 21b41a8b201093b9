import { formatInviteCode, type Group, MAX_MEMBER_COUNT } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDependencies } from '../../context/AppContext';
import { useToast } from '../../context/ToastContext';
import { useConfirmedAction } from '../../hooks/groups/useConfirmedAction';
import { useIsOwner } from '../../hooks/groups/useGroups';
import { replaceInviteCode } from '../../services/groups.service';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { DarkCard } from '../Card';
import { Sheet } from '../overlays/Sheet';
import { Notice } from '../states/Notice';
import { PrivacyNote } from './PrivacyNote';

type Props = { group: Group; onClose: () => void };

function InviteCodeCard({ code }: { code: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <DarkCard style={styles.card}>
      <AppText variant="small" color="textMuted">
        {t('groups.inviteCode')}
      </AppText>
      <AppText
        selectable
        variant="display"
        maxFontSizeMultiplier={1}
        style={styles.code}
      >
        {code}
      </AppText>
    </DarkCard>
  );
}

export function InviteSheet({ group, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { sharing } = useDependencies();
  const showToast = useToast();
  const isOwner = useIsOwner(group);
  const code = formatInviteCode(group.inviteCode);
  const replacement = useConfirmedAction({
    ...t('groups.invite.replaceDialog', { returnObjects: true }),
    sendRequest: api => replaceInviteCode(api, group.id),
  });

  function shareInvite(): void {
    sharing
      .shareText(t('groups.invite.text', { name: group.name, code }))
      .catch(() => showToast({ message: t('groups.invite.shareFailed') }));
  }

  return (
    <Sheet
      title={t('groups.invite.title')}
      onClose={onClose}
      footer={
        <>
          <Button
            label={t('groups.invite.share')}
            icon="share-variant"
            isDisabled={replacement.isPending}
            onPress={shareInvite}
          />
          {isOwner && (
            <Button
              label={t('groups.invite.replace')}
              variant="text"
              isLoading={replacement.isPending}
              onPress={replacement.startAction}
            />
          )}
        </>
      }
    >
      <InviteCodeCard code={code} />
      {group.members.length >= MAX_MEMBER_COUNT && (
        <Notice message={t('groups.invite.full')} />
      )}
      <PrivacyNote
        text={t('groups.invite.note', { maxMemberCount: MAX_MEMBER_COUNT })}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: 2, paddingVertical: 22 },
  code: { letterSpacing: 2 },
});
