import { Text } from '@cratefold/ui';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

export function Rank({ value }: { value: number }): ReactElement {
  return (
    <Text variant="small" bold centered color="secondary" style={styles.rank}>
      {value}
    </Text>
  );
}

const styles = StyleSheet.create({
  rank: { minWidth: 18, flexShrink: 0, fontVariant: ['tabular-nums'] },
});
