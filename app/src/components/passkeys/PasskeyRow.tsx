import { getLocalDate, type Passkey } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../../context/ConfirmationContext';
import { useFormat } from '../../context/FormatContext';
import { useProfile } from '../../context/ProfileContext';
import { usePasskeyRemoval } from '../../hooks/account/usePasskeys';
import { IconButton } from '../IconButton';
import { ListRow } from '../layout/ListRow';
import { Tile } from '../Picture';

export function PasskeyRow({ passkey }: { passkey: Passkey }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { timeZone } = useProfile();
  const requestConfirmation = useConfirmation();
  const removal = usePasskeyRemoval();

  const formatInstant = (instant: string): string =>
    formatDate(getLocalDate(Date.parse(instant), timeZone), 'withYear');
  const name = passkey.providerName ?? t('passkeys.unnamed');
  const date = formatInstant(passkey.createdAt);
  const lastUseText = passkey.lastUsedAt
    ? t('passkeys.lastUsedOn', { date: formatInstant(passkey.lastUsedAt) })
    : t('passkeys.neverUsed');

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('passkeys.remove.title'),
      message: t('passkeys.remove.message'),
      confirmLabel: t('passkeys.remove.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      removal.mutate(passkey.id);
    }
  }

  return (
    <ListRow
      leading={<Tile picture="key" />}
      title={name}
      subtitle={`${t('passkeys.createdOn', { date })}\n${lastUseText}`}
      trailing={
        <IconButton
          icon="trash-can-outline"
          label={t('passkeys.remove.label', { name, date })}
          variant="plain"
          isDisabled={removal.isPending}
          onPress={confirmRemoval}
        />
      }
    />
  );
}
