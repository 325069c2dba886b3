import { colors, radii, sizes, space, typeScale } from '@cratefold/theme';
import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { Icon } from '../icon';
import { IconButton } from './icon-button';

interface SearchFieldProps extends TextInputProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, ...input }: SearchFieldProps): ReactElement {
  return (
    <View style={styles.pill}>
      <Icon name="search" size={18} color="secondary" />
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.secondary}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
        {...input}
      />
      {input.value !== '' && (
        <IconButton bare icon="close-circle" label="Clear" onPress={() => input.onChangeText('')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: sizes.search,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.lg,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.raised,
  },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    outlineStyle: 'solid',
    outlineWidth: 0,
    color: colors.text,
    fontSize: typeScale.body.fontSize,
  },
});
