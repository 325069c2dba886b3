import { string, type InferType } from 'yup';

import { fields, id, text, textUpTo } from '../input';
import { LIMITS } from '../limits';
import { languageSchema } from '../reviews/language';

/** ` @Vinyl_Fan ` means `vinyl_fan`. */
export function normaliseHandle(typed: string): string {
  return typed.trim().replace(/^@\s*/, '').toLowerCase();
}

const HANDLE_LENGTH = `${LIMITS.handleMin}–${LIMITS.handleMax} characters`;

const handleSchema = text()
  .transform((typed: unknown) => (typeof typed === 'string' ? normaliseHandle(typed) : typed))
  .min(LIMITS.handleMin, HANDLE_LENGTH)
  .max(LIMITS.handleMax, HANDLE_LENGTH)
  .matches(/^[a-z0-9_]*$/, 'Only letters a–z, digits and _')
  // A handle is a document id, and Firestore reserves ids of this form.
  .matches(/^(?!__.*__$)/, 'A handle cannot both start and end with __');

const emailSchema = textUpTo(LIMITS.email)
  .transform((typed: unknown) => (typeof typed === 'string' ? typed.toLowerCase() : typed))
  .required('Enter your e-mail address')
  .email('That is not an e-mail address');

export const emailInput = fields({ email: emailSchema });

export const signInInput = fields({
  email: emailSchema,
  password: string().required('Enter your password'),
});
export type SignInInput = InferType<typeof signInInput>;

export const signUpInput = fields({
  email: emailSchema,
  password: string().defined().min(LIMITS.passwordMin, `At least ${LIMITS.passwordMin} characters`),
  handle: handleSchema,
});
export type SignUpInput = InferType<typeof signUpInput>;

export const claimHandleInput = fields({
  handle: handleSchema,
  language: languageSchema.default('en'),
});
export type ClaimHandleInput = InferType<typeof claimHandleInput>;

export const redeemSignInCodeInput = fields({ code: textUpTo(100).required() });

export interface RedeemedSignInCode {
  token: string;
  /** The address had a password that nobody had verified, and that password no longer works. */
  endedPassword: boolean;
}

/** The handle is empty for someone who never chose one. */
export const deleteAccountInput = fields({ handle: textUpTo(100).default('') });

export const accountStatusInput = fields({ uid: id().max(128) });
