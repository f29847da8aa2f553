import { z } from 'zod';
import { httpUrlSchema } from '../schemas.js';
import { GATEWAY_FORMATS } from './http-gateway.js';
import { isFlatTemplate, listPlaceholders, type Template } from './template-rules.js';

const formatSchema = z.enum(GATEWAY_FORMATS).default('json');
const headerNameSchema = z.string().regex(/^[\w.-]+$/);
const headerValueSchema = z
  .string()
  .trim()
  .regex(/^[ -~]*$/, 'Expected printable ASCII');

/** Omits the parser's message, which quotes the text and so can contain a password. */
function createParsedSchema<Output>(
  parseText: (text: string) => Output,
  message: string,
): z.ZodType<Output, string> {
  return z.string().transform((text, context) => {
    try {
      return parseText(text);
    } catch {
      context.addIssue(message);
      return z.NEVER;
    }
  });
}

/** Reads an empty variable as unset. */
function createOptionalSchema<Output>(schema: z.ZodType<Output>): z.ZodType<Output | undefined> {
  return z.preprocess((value) => (value === '' ? undefined : value), schema.optional()).optional();
}

const jsonSchema = createParsedSchema<unknown>(JSON.parse, 'Expected a JSON object');
const patternSchema = createOptionalSchema(
  createParsedSchema((text) => new RegExp(text), 'Expected a regular expression'),
);
const headersSchema = createOptionalSchema(
  jsonSchema.pipe(z.record(headerNameSchema, headerValueSchema)),
);

function createTemplateSchema(
  requiredPlaceholders: string[],
  optionalPlaceholders: string[],
): z.ZodType<Template | undefined> {
  const knownPlaceholders = [...requiredPlaceholders, ...optionalPlaceholders];
  const templateSchema = z.record(z.string(), z.json()).superRefine((template, context) => {
    const placeholders = listPlaceholders(template);
    for (const placeholder of placeholders.filter((name) => !knownPlaceholders.includes(name))) {
      context.addIssue(`Expected one of ${knownPlaceholders.join(', ')}, received ${placeholder}`);
    }
    for (const placeholder of requiredPlaceholders.filter((name) => !placeholders.includes(name))) {
      context.addIssue(`Missing placeholder ${placeholder}`);
    }
  });
  return createOptionalSchema(jsonSchema.pipe(templateSchema));
}

const pushTemplateSchema = createTemplateSchema(
  ['{token}'],
  ['{platform}', '{title}', '{body}', '{refId}', '{badge}', '{id}'],
);

const TEMPLATE_FORMAT_VARIABLES = [
  ['SMS_GATEWAY_TEMPLATE', 'SMS_GATEWAY_FORMAT'],
  ['PUSH_GATEWAY_IOS_TEMPLATE', 'PUSH_GATEWAY_FORMAT'],
  ['PUSH_GATEWAY_ANDROID_TEMPLATE', 'PUSH_GATEWAY_FORMAT'],
] as const;

export const senderEnvironmentSchema = z
  .object({
    SMTP_URL: z.url({ protocol: /^smtps?$/ }),
    MAIL_FROM: z.string().includes('@'),
    SMS_GATEWAY_URL: httpUrlSchema,
    SMS_GATEWAY_TOKEN: headerValueSchema.optional(),
    SMS_GATEWAY_FORMAT: formatSchema,
    SMS_GATEWAY_TEMPLATE: createTemplateSchema(['{recipientPhone}', '{text}'], ['{id}']),
    SMS_GATEWAY_HEADERS: headersSchema,
    SMS_GATEWAY_SUCCESS_PATTERN: patternSchema,
    SMS_GATEWAY_DUPLICATE_STATUS: createOptionalSchema(z.coerce.number().int().min(400).max(499)),
    PUSH_GATEWAY_URL: httpUrlSchema,
    PUSH_GATEWAY_TOKEN: headerValueSchema.optional(),
    PUSH_GATEWAY_FORMAT: formatSchema,
    PUSH_GATEWAY_IOS_TEMPLATE: pushTemplateSchema,
    PUSH_GATEWAY_ANDROID_TEMPLATE: pushTemplateSchema,
    PUSH_GATEWAY_HEADERS: headersSchema,
    PUSH_GATEWAY_SUCCESS_PATTERN: patternSchema,
    PUSH_GATEWAY_INVALID_TOKEN_PATTERN: patternSchema,
  })
  .superRefine((environment, context) => {
    for (const [templateVariable, formatVariable] of TEMPLATE_FORMAT_VARIABLES) {
      const format = environment[formatVariable];
      if (format !== 'json' && !isFlatTemplate(environment[templateVariable] ?? {})) {
        context.addIssue({
          code: 'custom',
          path: [templateVariable],
          message: `Expected only strings, numbers and booleans when ${formatVariable} is ${format}`,
        });
      }
    }
  });
export type SenderEnvironment = z.output<typeof senderEnvironmentSchema>;
