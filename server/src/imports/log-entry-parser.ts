import { calendarDateSchema, getCalendarDate } from '../common/calendar.js';
import { type OdometerUnit, odometerUnitSchema } from '../customers/vehicles/vehicles.schemas.js';
import type { ImportedLogEntry } from '../service-history/log-entry-imports.repository.js';
import { calculateReadingTime } from '../service-history/log-entry-rules.js';
import { serviceRecordInputSchema } from '../service-history/service-records.schemas.js';
import { readTable } from './import-table.js';
import type { LogImportQuery } from './imports.schemas.js';
import { type FileReport, RecordParser } from './record-parser.js';
import { LOG_ENTRY_LAYOUT } from './table-layouts.js';

export async function parseLogEntries(
  content: Uint8Array,
  query: LogImportQuery & { currency: string },
  defaultUnit: OdometerUnit,
  now: Date,
): Promise<{ report: FileReport; entries: ImportedLogEntry[] }> {
  const { timeZone = 'UTC' } = query;
  const today = getCalendarDate(now, timeZone);
  const entryKeys = new Set<string>();
  const parser = new RecordParser(await readTable(content, LOG_ENTRY_LAYOUT, query), query, {
    schema: serviceRecordInputSchema
      .pick({ odometer: true, description: true, cost: true })
      .extend({
        date: calendarDateSchema.refine((date) => date <= today, {
          params: { isFutureDate: true },
        }),
        currency: serviceRecordInputSchema.shape.currency.unwrap(),
        odometerUnit: odometerUnitSchema,
      }),
    omittableKeys: ['odometer'],
    readValues(reader, row) {
      const currency = reader.readText(row, 'currency')?.toUpperCase() ?? query.currency;
      const texts = new Set([reader.readText(row, 'description'), reader.readText(row, 'notes')]);
      return {
        date: reader.readDate(row),
        description: [...texts].join('\n'),
        cost: reader.readAmount(row, 'cost', currency) ?? 0,
        currency,
        odometer: reader.readInteger(row, 'odometer'),
        odometerUnit: reader.readOdometerUnit(row, defaultUnit),
      };
    },
    createRecord({ currency, ...entry }) {
      const key = JSON.stringify(entry);
      if (entryKeys.has(key)) {
        return { problem: { cause: 'duplicate', field: 'description' } };
      }
      entryKeys.add(key);
      return {
        record: {
          ...entry,
          currency,
          odometer: entry.odometer ?? null,
          readAt: calculateReadingTime(entry.date, timeZone, now),
        },
      };
    },
  });
  const entries = parser.parseRows();
  return { report: parser.createReport(), entries };
}
