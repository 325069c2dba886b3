import { radii, sizes } from '@cratefold/theme';
import { Text } from '@cratefold/ui';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { paletteFor } from './DrawnSleeve';
import { usePhotoUrl } from './usePhotoUrl';

interface AvatarProps {
  name: string;
  photoKey?: string | null;
  /** Shown in place of the stored photo. */
  uri?: string | null;
  size?: number;
}

export function Avatar({ name, photoKey, uri, size = sizes.rowArt }: AvatarProps): ReactElement {
  const storedUrl = usePhotoUrl(photoKey);
  const source = uri ?? storedUrl;
  const [initial = ''] = name;
  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        { width: size, height: size, backgroundColor: paletteFor(name).ground },
      ]}
    >
      <Text bold allowFontScaling={false} style={{ fontSize: size * 0.42, lineHeight: size * 0.6 }}>
        {initial.toUpperCase()}
      </Text>
      {source ? (
        <Image source={source} recyclingKey={source} style={StyleSheet.absoluteFill} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.pill,
  },
});
