import { z } from 'zod';
import { accountSchema } from './account';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;

export const requestCodeSchema = z.object({
  email: z
    .string()
    .trim()
    .toLowerCase()
    .max(254)
    .pipe(z.email({ pattern: z.regexes.html5Email }).regex(/@.+\./)),
});
export type RequestCodeRequest = z.infer<typeof requestCodeSchema>;

export const verifyCodeSchema = requestCodeSchema.extend({
  code: z
    .string()
    .overwrite((code) => code.replace(/\s/g, ''))
    .length(SIGN_IN_CODE_LENGTH)
    .regex(/^\d+$/),
});
export type VerifyCodeRequest = z.infer<typeof verifyCodeSchema>;

export const sessionSchema = z.object({ token: z.string(), account: accountSchema });
export type SessionResponse = z.infer<typeof sessionSchema>;
