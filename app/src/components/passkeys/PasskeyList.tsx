import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  usePasskeyRegistration,
  usePasskeys,
  usePasskeySupport,
} from '../../hooks/account/usePasskeys';
import { getErrorCode } from '../../services/apiClient';
import { Button } from '../Button';
import { Card } from '../Card';
import { ListCard } from '../layout/ListCard';
import { EmptyState } from '../states/EmptyState';
import { ErrorState } from '../states/ErrorState';
import { Notice } from '../states/Notice';
import { SkeletonList } from '../states/Skeleton';
import { PasskeyRow } from './PasskeyRow';

function CreatePasskeyButton({ isFirst }: { isFirst?: boolean }): ReactNode {
  const { t } = useTranslation();
  const isSupported = usePasskeySupport();
  const registration = usePasskeyRegistration();

  if (isSupported === false) {
    return (
      <Notice
        tone="neutral"
        icon="information-outline"
        message={t('passkeys.errors.unsupported')}
      />
    );
  }
  return (
    <Button
      label={t(isFirst ? 'passkeys.create' : 'passkeys.add')}
      icon={isFirst ? 'fingerprint' : 'plus'}
      variant={isFirst ? 'primary' : 'tonal'}
      isLoading={registration.isPending}
      onPress={registration.mutate}
    />
  );
}

export function PasskeyList(): ReactNode {
  const { t } = useTranslation();
  const { data: passkeys, error, refetch } = usePasskeys();

  if (getErrorCode(error) === 'passkeys_unavailable') {
    return (
      <Notice
        tone="neutral"
        icon="information-outline"
        message={t('passkeys.errors.passkeys_unavailable')}
      />
    );
  }
  if (error) {
    return (
      <Card>
        <ErrorState isCompact error={error} onRetry={refetch} />
      </Card>
    );
  }
  if (!passkeys) {
    return <SkeletonList rowCount={2} />;
  }
  if (passkeys.length === 0) {
    return (
      <Card>
        <EmptyState
          isCompact
          picture="key"
          title={t('passkeys.emptyTitle')}
          message={t('passkeys.benefit')}
        >
          <CreatePasskeyButton isFirst />
        </EmptyState>
      </Card>
    );
  }
  return (
    <>
      <ListCard>
        {passkeys.map(passkey => (
          <PasskeyRow key={passkey.id} passkey={passkey} />
        ))}
      </ListCard>
      <CreatePasskeyButton />
    </>
  );
}
