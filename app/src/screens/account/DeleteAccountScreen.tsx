import { type NavigationProp, useNavigation } from '@react-navigation/native';
import { DELETION_KEYWORD, isDeletionKeyword } from '@sorrel/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { FieldError } from '../../components/forms/FieldError';
import { TextField } from '../../components/forms/TextField';
import { ListCard } from '../../components/layout/ListCard';
import { ListRow } from '../../components/layout/ListRow';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { Tile } from '../../components/Picture';
import { Notice } from '../../components/states/Notice';
import { getErrorText } from '../../helpers/errorText.helper';
import { useAccountDeletion } from '../../hooks/account/useAccountDeletion';
import { useOpenUrl } from '../../hooks/settings/useOpenUrl';
import type { SettingsStackParams } from '../../types/routes/settings.type';

const PLAY_SUBSCRIPTIONS_URL =
  'https://play.google.com/store/account/subscriptions';

const EFFECTS = [
  { key: 'records', picture: 'wastebasket' },
  { key: 'groups', picture: 'wave' },
  { key: 'sessions', picture: 'lock' },
] as const;

function DeletionForm(): ReactNode {
  const { t } = useTranslation();
  const deletion = useAccountDeletion();
  const [text, setText] = useState('');

  return (
    <>
      <TextField
        label={t('account.deletion.keywordLabel', {
          keyword: DELETION_KEYWORD,
        })}
        value={text}
        onChangeText={setText}
        maxLength={20}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
      {deletion.error && (
        <FieldError message={getErrorText(deletion.error, t)} />
      )}
      <Button
        label={t('account.deletion.confirm')}
        variant="danger"
        isDisabled={!isDeletionKeyword(text)}
        isLoading={deletion.isPending}
        onPress={deletion.mutate}
      />
    </>
  );
}

export function DeleteAccountScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation =
    useNavigation<NavigationProp<Pick<SettingsStackParams, 'DataExport'>>>();
  const openUrl = useOpenUrl();

  return (
    <Screen
      header={<ScreenHeader title={t('account.deletion.title')} />}
      hasFooterBar
      footer={<DeletionForm />}
    >
      <AppText color="textMuted">{t('account.deletion.message')}</AppText>
      <Notice
        message={t('account.deletion.subscription')}
        action={{
          label: t('account.deletion.openGooglePlay'),
          onPress: () => openUrl(PLAY_SUBSCRIPTIONS_URL),
        }}
      />
      <ListCard>
        {EFFECTS.map(({ key, picture }) => (
          <ListRow
            key={key}
            leading={<Tile picture={picture} backgroundColor="progressTrack" />}
            title={t(`account.deletion.effects.${key}.title`)}
            subtitle={t(`account.deletion.effects.${key}.description`)}
          />
        ))}
      </ListCard>
      <Button
        label={t('account.deletion.exportFirst')}
        icon="tray-arrow-up"
        variant="tonal"
        onPress={() => navigation.navigate('DataExport')}
      />
    </Screen>
  );
}
