import { colors } from '@cratefold/theme';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { DrawnSleeve } from './DrawnSleeve';

interface ArtworkProps {
  /** Without one the frame is blank. */
  seed?: string;
  uri?: string | null;
  style: StyleProp<ViewStyle>;
}

/** A photo over a drawn design, which shows while the photo loads or if there is none. */
export function Artwork({ seed, uri, style }: ArtworkProps): ReactElement {
  return (
    <View aria-hidden style={[styles.frame, style]}>
      {seed !== undefined && <DrawnSleeve seed={seed} />}
      {uri ? (
        <Image source={uri} recyclingKey={uri} transition={150} style={StyleSheet.absoluteFill} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', backgroundColor: colors.raised },
});
