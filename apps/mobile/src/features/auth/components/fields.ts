import { LIMITS } from '@cratefold/contracts';
import type { TextFieldProps } from '@cratefold/ui';

const AS_TYPED = { autoCapitalize: 'none', autoCorrect: false } as const;

export const EMAIL_FIELD: TextFieldProps = {
  ...AS_TYPED,
  label: 'E-mail',
  inputMode: 'email',
  autoComplete: 'email',
};

export const PASSWORD_FIELD: TextFieldProps = {
  ...AS_TYPED,
  label: 'Password',
  secureTextEntry: true,
};

export const HANDLE_FIELD: TextFieldProps = {
  ...AS_TYPED,
  label: 'Handle',
  hint: `Up to ${LIMITS.handleMax} letters, digits and underscores.`,
};
