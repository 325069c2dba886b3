import { colors, radii, sizes, space, typeScale } from '@cratefold/theme';
import type { ReactElement } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { Stack } from '../layout/stacks';
import { Text } from '../text';

export interface TextFieldProps extends TextInputProps {
  label: string;
  hint?: string;
  error?: string;
}

export function TextField({ label, hint, error, ...input }: TextFieldProps): ReactElement {
  const note = error ?? hint;
  return (
    <Stack gap="xs">
      <Text variant="small" bold color="secondary" aria-hidden>
        {label}
      </Text>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.secondary}
        style={[
          styles.input,
          input.multiline && styles.multiline,
          error !== undefined && styles.invalid,
        ]}
        {...input}
      />
      {note ? (
        <Text
          variant="small"
          color={error ? 'danger' : 'secondary'}
          role={error ? 'alert' : undefined}
        >
          {note}
        </Text>
      ) : null}
    </Stack>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: sizes.input,
    paddingHorizontal: space.md,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.raised,
    color: colors.text,
    fontSize: typeScale.body.fontSize,
  },
  multiline: {
    minHeight: 120,
    maxHeight: 260,
    paddingVertical: space.md,
    textAlignVertical: 'top',
  },
  invalid: { borderColor: colors.danger },
});
