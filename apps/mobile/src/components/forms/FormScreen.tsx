import { colors, space } from '@cratefold/theme';
import { Page, Text } from '@cratefold/ui';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Form } from '@/hooks/useForm';

import { BackScreen } from '../BackScreen';
import { LeaveGuard } from './LeaveGuard';
import { Submit } from './Submit';

interface FormScreenProps<Values> extends PropsWithChildren {
  title: string;
  form: Form<Values>;
  submitLabel?: string;
  /** Something outside the form's fields, such as a chosen photo. */
  hasUnsaved?: boolean;
}

/** Its button rides on top of the keyboard, and leaving with changes asks first. */
export function FormScreen<Values>({
  title,
  form,
  submitLabel = 'Save',
  hasUnsaved,
  children,
}: FormScreenProps<Values>): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <BackScreen title={title}>
      <Page>{children}</Page>
      <KeyboardStickyView
        offset={{ opened: bottom }}
        style={[styles.footer, { paddingBottom: bottom + space.md }]}
      >
        {form.submitCount > 0 && !form.isValid && (
          <Text variant="small" color="danger" centered>
            Check the marked fields above
          </Text>
        )}
        <Submit form={form} label={submitLabel} />
      </KeyboardStickyView>
      <LeaveGuard hasUnsaved={hasUnsaved || form.dirty} mayLeave={form.isReleased} />
    </BackScreen>
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingTop: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.page,
  },
});
