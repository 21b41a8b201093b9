import { zodResolver } from '@hookform/resolvers/zod';
import { emailCodeRequestSchema } from '@sorrel/domain';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/forms/FormTextField';
import { PageIntro } from '../../components/layout/PageIntro';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { Notice } from '../../components/states/Notice';
import { useApi } from '../../context/SessionContext';
import { getErrorText } from '../../helpers/errorText.helper';
import { requestEmailCode } from '../../services/auth.service';
import type { SignInScreenProps } from '../../types/routes/start.type';

export function EmailEntryScreen({
  navigation,
}: SignInScreenProps<'EmailEntry'>): ReactNode {
  const { t } = useTranslation();
  const api = useApi();
  const { control, handleSubmit } = useForm({
    defaultValues: { email: '' },
    resolver: zodResolver(emailCodeRequestSchema, {
      error: () => t('signIn.email.invalid'),
    }),
  });
  const codeRequest = useMutation({
    mutationFn: (email: string) => requestEmailCode(api, email),
    onSuccess: (_result, email) => navigation.navigate('CodeEntry', { email }),
  });
  const submitForm = handleSubmit(({ email }) => {
    // A second request would replace the code that the first one mails.
    if (!codeRequest.isPending) {
      codeRequest.mutate(email);
    }
  });

  return (
    <Screen
      header={<ScreenHeader />}
      footer={
        <Button
          label={t('signIn.email.send')}
          isLoading={codeRequest.isPending}
          onPress={submitForm}
        />
      }
    >
      <PageIntro
        picture="envelope"
        title={t('signIn.email.title')}
        message={t('signIn.email.message')}
      />
      <FormTextField
        control={control}
        name="email"
        label={t('signIn.email.label')}
        placeholder={t('signIn.email.placeholder')}
        icon="email-outline"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        enterKeyHint="send"
        onSubmitEditing={submitForm}
      />
      {codeRequest.isError && (
        <Notice
          message={getErrorText(
            codeRequest.error,
            t,
            t('signIn.errors', { returnObjects: true }),
          )}
        />
      )}
    </Screen>
  );
}
