import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { Column, Row } from '../../components/layout/Stack';
import { PasskeyList } from '../../components/passkeys/PasskeyList';
import { Tile } from '../../components/Picture';
import { useConfirmation } from '../../context/ConfirmationContext';
import { useApi, useUser } from '../../context/SessionContext';
import { useToast } from '../../context/ToastContext';
import { getErrorText } from '../../helpers/errorText.helper';
import { revokeOtherSessions } from '../../services/auth.service';

function OtherDevicesCard(): ReactNode {
  const { t } = useTranslation();
  const api = useApi();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const revocation = useMutation({
    mutationFn: () => revokeOtherSessions(api),
    onSuccess: () => showToast({ message: t('account.otherDevices.done') }),
    onError: error => showToast({ message: getErrorText(error, t) }),
  });

  async function confirmRevocation(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('account.otherDevices.confirmTitle'),
      message: t('account.otherDevices.confirmMessage'),
      confirmLabel: t('account.otherDevices.confirm'),
    });
    if (isConfirmed) {
      revocation.mutate();
    }
  }

  return (
    <Card>
      <Column gap={12}>
        <Row gap={10}>
          <Tile picture="phone" />
          <Column flex={1}>
            <AppText variant="small" color="textMuted">
              {t('account.otherDevices.description')}
            </AppText>
          </Column>
        </Row>
        <Button
          label={t('account.otherDevices.title')}
          icon="logout"
          variant="outlined"
          isCompact
          isLoading={revocation.isPending}
          onPress={confirmRevocation}
        />
      </Column>
    </Card>
  );
}

export function PasskeysScreen(): ReactNode {
  const { t } = useTranslation();
  const { email } = useUser().session;

  return (
    <Screen header={<ScreenHeader title={t('passkeys.title')} />}>
      <SectionHeader title={t('passkeys.section')} />
      <PasskeyList />
      <AppText variant="caption" color="textMuted">
        {t('passkeys.note', { email })}
      </AppText>
      <SectionHeader title={t('account.otherDevices.section')} />
      <OtherDevicesCard />
    </Screen>
  );
}
