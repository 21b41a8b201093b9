import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { PictureName } from '../../assets/pictures.data';
import { AppText } from '../AppText';
import { Tile } from '../Picture';
import { Column } from './Stack';

type Props = { title: string; message?: string; picture?: PictureName };

/** The large question or statement that opens a single-purpose screen. */
export function PageIntro({ title, message, picture }: Props): ReactNode {
  return (
    <Column gap={8} style={styles.intro}>
      {picture && <Tile picture={picture} size={64} />}
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      {message !== undefined && (
        <AppText color="textMuted" style={styles.message}>
          {message}
        </AppText>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  intro: { marginTop: 10 },
  message: { marginBottom: 8 },
});
