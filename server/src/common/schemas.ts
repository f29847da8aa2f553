import { z } from 'zod';

/** PostgreSQL text cannot store NUL, and its JSON types reject an unpaired surrogate. */
function isStorableText(text: string): boolean {
  return !text.includes('\0') && !/\p{Surrogate}/u.test(text);
}

export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength)
    .refine(isStorableText, 'Must not contain NUL or an unpaired surrogate');
}

/** Accepts null or blank text, both stored as NULL. An absent key stays undefined. */
export function allowBlank(
  schema: z.ZodType<string, string>,
): z.ZodOptional<z.ZodType<string | null, string | null>> {
  return z
    .string()
    .nullable()
    .transform((text) => text?.trim() || null)
    .pipe(schema.nullable())
    .optional();
}

export const idSchema = z.uuid().toLowerCase();
export const httpUrlSchema = z.url({ protocol: /^https?$/ });
export const nameSchema = createTextSchema(200).min(1);
export const noteSchema = createTextSchema(4000).min(1);
export const emailSchema = createTextSchema(254).toLowerCase().check(z.email());
/** A free-form phone number. `parsePhone` converts it to E.164. */
export const phoneInputSchema = createTextSchema(40).min(1);
export const instantInputSchema = z.iso
  .datetime({ offset: true })
  .regex(/^2\d{3}-/, 'Expected a year from 2000 to 2999')
  .refine((instant) => !/\.\d{10}/.test(instant), 'Expected at most 9 fractional digits')
  // PostgreSQL rejects a larger offset.
  .refine(
    (instant) => !/[+-](1[6-9]|2\d):\d\d$/.test(instant),
    'Expected an offset below 16 hours',
  );

/** An instant in a response. The database produced it, so its format is not checked again. */
export const instantSchema = z.string().meta({ format: 'date-time' });
