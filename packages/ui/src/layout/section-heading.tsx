import { colors, radii, sizes, space } from '@cratefold/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '../controls/touchable';
import { Text } from '../text';

export function SectionHeading({
  title,
  onSeeAll,
}: {
  title: string;
  onSeeAll?: () => void;
}): ReactElement {
  const [firstWord = ''] = title.split(' ');
  return (
    <View style={styles.heading}>
      <View style={styles.bar} />
      <Text role="heading" variant="section" style={styles.title}>
        {firstWord}
        <Text variant="section" color="secondary" style={styles.rest}>
          {title.slice(firstWord.length)}
        </Text>
      </Text>
      {onSeeAll && (
        <Touchable label={`See all: ${title}`} onPress={onSeeAll} style={styles.link}>
          <Text variant="small" bold color="accent">
            See all
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginTop: space.gutter,
    paddingHorizontal: space.gutter,
  },
  bar: { width: 4, height: 18, borderRadius: radii.pill, backgroundColor: colors.accent },
  title: { flex: 1 },
  rest: { fontWeight: '400' },
  link: {
    minHeight: sizes.touch,
    minWidth: sizes.touch,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
