import * as z from 'zod';
import { LIMITS } from '../limits';
import { characterCount, cleanText, localeSchema, orRequired } from './fields';

export const emailSchema = z
  .string(orRequired())
  .overwrite(cleanText)
  .toLowerCase()
  .min(1, 'required')
  .max(254, 'too_long')
  .regex(z.regexes.email, 'invalid_email');

export const codeSchema = z
  .string(orRequired())
  .overwrite((typed) => cleanText(typed).replace(/[\s.-]/g, ''))
  .min(1, 'required')
  .regex(/^\d{6}$/, 'invalid_code');

// Keyboards differ in how they compose "é", and the same password must work on each.
const typedPasswordSchema = z
  .string(orRequired())
  .normalize('NFKC')
  .min(1, 'required')
  .refine((text) => characterCount(text) <= LIMITS.passwordLength.max, 'too_long');

export const newPasswordSchema = typedPasswordSchema.refine(
  (text) => characterCount(text) >= LIMITS.passwordLength.min,
  'password_too_short',
);

export const codeRequestSchema = z.object({ email: emailSchema, locale: localeSchema.optional() });
export const codeVerificationSchema = z.object({ email: emailSchema, code: codeSchema });
export const passwordSignInSchema = z.object({ email: emailSchema, password: typedPasswordSchema });
export const refreshSchema = z.object({ refreshToken: z.string(orRequired()).min(1, 'required') });
export const passwordChangeSchema = z.object({
  password: newPasswordSchema,
  currentPassword: typedPasswordSchema.optional(),
});
export const tokensSchema = z.object({ accessToken: z.string(), refreshToken: z.string() });

export type CodeRequest = z.infer<typeof codeRequestSchema>;
export type CodeVerification = z.infer<typeof codeVerificationSchema>;
export type PasswordSignIn = z.infer<typeof passwordSignInSchema>;
export type PasswordChange = z.infer<typeof passwordChangeSchema>;
export type Tokens = z.infer<typeof tokensSchema>;

export const ACCOUNT_EXPORT_FILE_NAME = 'releve.json';
