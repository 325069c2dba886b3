import type { MenuRowProps } from '@cratefold/ui';

/** Sheet rows that do what a long drag does. */
export function moveActions(count: number, onMove: (index: number) => void): MenuRowProps[] {
  return [
    { label: 'Move to top', icon: 'arrow-up', onPress: () => onMove(0) },
    { label: 'Move to bottom', icon: 'arrow-down', onPress: () => onMove(count - 1) },
  ];
}
