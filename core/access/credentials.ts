import { z } from 'zod';
import { emailField, fieldMessages } from '../fields';
import { limits } from '../limits';
import type { Practitioner } from '../rows/tables';

const { min, max } = limits.passwordLength;

// Keyboards differ in how they compose accents, and the same password must work on all of them.
const passwordField = z
  .string()
  .max(max, `${fieldMessages.tooLong}: use at most ${max} characters`)
  .normalize('NFKC');

export const signInSchema = z.object({
  email: emailField,
  password: passwordField.min(1, fieldMessages.required),
});

export const askForCodeSchema = z.object({ email: emailField });

export const setPasswordSchema = z.object({
  email: emailField,
  code: z
    .string()
    .overwrite((code) => code.replace(/[\s-]/g, ''))
    .regex(/^\d{8}$/, fieldMessages.code),
  password: passwordField.min(min, fieldMessages.passwordTooShort),
});

export interface SignInReply {
  token: string;
  practitioner: Practitioner;
}
