import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppRuntime } from '../../context/AppContext';
import { useUser } from '../../context/SessionContext';
import {
  usePasskeyRegistration,
  usePasskeys,
  usePasskeySupport,
} from '../../hooks/account/usePasskeys';
import { useSetting } from '../../hooks/useSetting';
import {
  HAS_DECLINED_PASSKEY_OFFER,
  IS_PASSKEY_OFFER_PENDING,
} from '../../storage/passkeySettings';
import { Button } from '../Button';
import { Sheet } from '../overlays/Sheet';
import { EmptyState } from '../states/EmptyState';

function PendingOffer({ onDecline }: { onDecline: () => void }): ReactNode {
  const { t } = useTranslation();
  const { deviceSettings } = useAppRuntime();
  const isSupported = usePasskeySupport();
  const registration = usePasskeyRegistration();
  const passkeyCount = usePasskeys().data?.length;

  useEffect(() => {
    if (passkeyCount !== undefined && passkeyCount > 0) {
      deviceSettings.setValue(IS_PASSKEY_OFFER_PENDING, false);
    }
  }, [deviceSettings, passkeyCount]);

  if (!isSupported || passkeyCount !== 0) {
    return null;
  }
  return (
    <Sheet
      title={t('passkeys.offer.title')}
      header={false}
      onClose={onDecline}
      footer={
        <>
          <Button
            label={t('passkeys.create')}
            icon="fingerprint"
            isLoading={registration.isPending}
            onPress={registration.mutate}
          />
          <Button
            label={t('passkeys.offer.decline')}
            variant="text"
            isCompact
            onPress={onDecline}
          />
        </>
      }
    >
      <EmptyState
        picture="key"
        title={t('passkeys.offer.title')}
        message={t('passkeys.benefit')}
      />
    </Sheet>
  );
}

/** After an e-mail sign-in, offers a passkey to a user who has none and has not declined before. */
export function PasskeyOffer(): ReactNode {
  const [isPending] = useSetting(
    useAppRuntime().deviceSettings,
    IS_PASSKEY_OFFER_PENDING,
  );
  const [hasDeclined, setHasDeclined] = useSetting(
    useUser().storage.settings,
    HAS_DECLINED_PASSKEY_OFFER,
  );

  return (
    isPending &&
    !hasDeclined && <PendingOffer onDecline={() => setHasDeclined(true)} />
  );
}
