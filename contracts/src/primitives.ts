import { z } from 'zod';

/** Milliseconds since the Unix epoch. */
export const timestampSchema = z.number().int().nonnegative();

/** A lower-case hexadecimal SHA-256 digest. */
export const sha256Schema = z.string().regex(/^[0-9a-f]{64}$/);
