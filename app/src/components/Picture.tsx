import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { PICTURE_SOURCES, type PictureName } from '../assets/pictures.data';
import type { ColorName } from '../constants/colors';
import { RADII } from '../constants/layout';
import { useTheme } from '../context/ThemeContext';
import { Icon, type IconName } from './Icon';

type PictureProps = { name: PictureName; size: number };
type TileProps = {
  picture?: PictureName;
  icon?: IconName;
  size?: number;
  color?: ColorName;
  backgroundColor?: ColorName;
};

export function Picture({ name, size }: PictureProps): ReactNode {
  return (
    <Image
      aria-hidden
      source={PICTURE_SOURCES[name]}
      fadeDuration={0}
      style={{ width: size, height: size }}
    />
  );
}

/** A picture or an icon on a rounded square, for the start of a row. */
export function Tile({
  picture,
  icon,
  size = 44,
  color = 'primary',
  backgroundColor = 'primaryContainer',
}: TileProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, backgroundColor: colors[backgroundColor] },
      ]}
    >
      {picture && <Picture name={picture} size={Math.round(size * 0.7)} />}
      {icon && <Icon name={icon} color={color} />}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    borderRadius: RADII.tile,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
