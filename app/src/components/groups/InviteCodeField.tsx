import { findInviteCode, INVITE_CODE_LENGTH } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FONT_FAMILIES } from '../../constants/typography';
import { TextField } from '../forms/TextField';

type Props = {
  text: string;
  error: string | undefined;
  onChangeText: (text: string) => void;
};

/** Pasting a whole invitation keeps only its code. */
export function InviteCodeField({
  text,
  error,
  onChangeText,
}: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('groups.inviteCode')}
      placeholder={t('groups.join.placeholder', { length: INVITE_CODE_LENGTH })}
      icon="key-outline"
      value={text}
      error={error}
      onChangeText={changedText =>
        onChangeText(findInviteCode(changedText) ?? changedText)
      }
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      autoFocus
      style={text !== '' && styles.code}
    />
  );
}

const styles = StyleSheet.create({
  code: { fontFamily: FONT_FAMILIES.bold, fontSize: 18, letterSpacing: 2 },
});
