import { space } from '@cratefold/theme';
import { Text } from '@cratefold/ui';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

export function Wordmark(): ReactElement {
  return (
    <View style={styles.wordmark}>
      <Image aria-hidden source={require('../../../../assets/mark.png')} style={styles.mark} />
      <Text role="heading" variant="display">
        Crate
        <Text variant="display" color="accent">
          fold
        </Text>
      </Text>
      <Text color="secondary" centered>
        Every record you’ve heard, want and own.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  wordmark: { alignItems: 'center', gap: space.xs, marginBottom: space.md },
  // The picture has the wide margin that Android's icon mask needs.
  mark: { width: 180, height: 180, marginBottom: -36 },
});
