import { z } from 'zod';

const offsetRuleSchema = z
  .object({
    timeZones: z.array(z.string()),
    transitions: z.array(z.int()).describe('The Unix times, in seconds, of the offset changes.'),
    offsetSeconds: z
      .array(z.int())
      .describe('East of UTC. Element n applies before transition n, and the last one after all.'),
  })
  .meta({ id: 'OffsetRule' });
export type OffsetRule = z.output<typeof offsetRuleSchema>;

export const timeZoneOffsetsSchema = z.object({
  version: z.string().describe('The release of the IANA time zone database, such as 2026f.'),
  rules: z.array(offsetRuleSchema).describe('All zones, from 2020 to at least ten years ahead.'),
});
export type TimeZoneOffsets = z.output<typeof timeZoneOffsetsSchema>;
