import { useState, type ReactElement } from 'react';

import { Inline, Stack } from '../layout/stacks';
import { ActionSheet } from '../sheets/action-sheet';
import { Text } from '../text';
import { Chip } from './chip';
import { MenuRow } from './menu';

export interface Option<Value> {
  value: Value;
  label: string;
}

export interface ChoiceProps<Value> {
  title: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function optionsFrom<Value extends string>(names: Record<Value, string>): Option<Value>[] {
  return (Object.keys(names) as Value[]).map((value) => ({ value, label: names[value] }));
}

function chosenLabel<Value>({ options, value }: ChoiceProps<Value>): string {
  return options.find((option) => option.value === value)?.label ?? String(value);
}

function ChoiceSheet<Value>({
  title,
  options,
  value,
  onChange,
  onClose,
}: ChoiceProps<Value> & { onClose: () => void }): ReactElement {
  const actions = options.map((option) => ({
    label: option.label,
    selected: option.value === value,
    onPress: () => onChange(option.value),
  }));
  return <ActionSheet title={title} actions={actions} onClose={onClose} />;
}

/** A filter chip that opens its options. It is lit unless the first of them is chosen. */
export function ChoiceChip<Value>(props: ChoiceProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip
        text={chosenLabel(props)}
        label={`${props.title}: ${chosenLabel(props)}`}
        icon="chevron-down"
        selected={props.value !== props.options[0]?.value}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ChoiceSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}

/** A menu row that opens its options. */
export function ChoiceRow<Value>(props: ChoiceProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <MenuRow
        label={props.title}
        value={chosenLabel(props)}
        opens
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ChoiceSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}

/** A form field whose few options are all in view. */
export function ChoiceField<Value>({
  title,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  return (
    <Stack gap="xs">
      <Text variant="small" bold color="secondary">
        {title}
      </Text>
      <Inline wrap rowGap={0}>
        {options.map((option) => (
          <Chip
            key={option.label}
            text={option.label}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Inline>
    </Stack>
  );
}
