import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { ScrollView, StatusBar, StyleSheet, Text } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Column } from '../../components/layout/Stack';
import { PasskeySignInButton } from '../../components/passkeys/PasskeySignInButton';
import { WelcomeHero } from '../../components/signIn/WelcomeHero';
import { Notice } from '../../components/states/Notice';
import { Touchable } from '../../components/Touchable';
import { MIN_TOUCH_SIZE, PAGE_PADDING } from '../../constants/layout';
import { useSessionState } from '../../context/SessionContext';
import type { SignInScreenProps } from '../../types/routes/start.type';

export function WelcomeScreen({
  navigation,
}: SignInScreenProps<'Welcome'>): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const { signOutReason } = useSessionState();
  const openEmailEntry = (): void => navigation.navigate('EmailEntry');

  return (
    <ScrollView
      contentContainerStyle={[styles.page, { paddingBottom: insets.bottom }]}
    >
      {isFocused && <StatusBar barStyle="light-content" />}
      <WelcomeHero />
      <Column gap={10} style={styles.content}>
        <AppText role="heading" variant="title" align="center">
          {t('signIn.welcome.title')}
        </AppText>
        {signOutReason === 'unauthorized' ||
        signOutReason === 'accountDeleted' ? (
          <Notice
            tone="info"
            icon="information-outline"
            message={t(`signIn.welcome.${signOutReason}`)}
          />
        ) : (
          <AppText color="textMuted" align="center" style={styles.message}>
            {t('signIn.welcome.message')}
          </AppText>
        )}
        <Button
          label={t('signIn.welcome.continueWithEmail')}
          icon="email-outline"
          onPress={openEmailEntry}
        />
        <PasskeySignInButton onUseEmail={openEmailEntry} />
      </Column>
      <Touchable
        role="link"
        onPress={() => navigation.navigate('PrivacyNotice')}
        style={styles.privacyLink}
      >
        <AppText variant="caption" color="textMuted" align="center">
          <Trans
            i18nKey="signIn.welcome.privacy"
            components={{ underline: <Text style={styles.underlined} /> }}
          />
        </AppText>
      </Touchable>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1 },
  content: { paddingHorizontal: PAGE_PADDING, paddingTop: 24 },
  message: { marginHorizontal: 16, marginBottom: 12 },
  privacyLink: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: PAGE_PADDING,
    justifyContent: 'center',
  },
  underlined: { textDecorationLine: 'underline' },
});
