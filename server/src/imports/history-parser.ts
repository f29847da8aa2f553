import { z } from 'zod';
import { calendarDateSchema } from '../common/calendar.js';
import { createTextSchema, noteSchema } from '../common/schemas.js';
import { odometerSchema, odometerUnitSchema } from '../customers/vehicles/vehicles.schemas.js';
import { createPriceSchema } from '../pricing/pricing-settings.schemas.js';
import type {
  ImportTarget,
  NewImportedService,
} from '../service-history/garage-history/imported-services.schemas.js';
import { readTable } from './import-table.js';
import type { ImportOptions } from './imports.schemas.js';
import { type FileReport, RecordParser } from './record-parser.js';
import { HISTORY_LAYOUT } from './table-layouts.js';
import { createVehicleLookup } from './vehicle-lookup-rules.js';

interface HistoryContext {
  vehicles: ImportTarget[];
  currency: string;
  today: string;
}

export async function parseHistory(
  content: Uint8Array,
  options: ImportOptions,
  { vehicles, currency, today }: HistoryContext,
): Promise<{ report: FileReport; services: NewImportedService[] }> {
  const findVehicles = createVehicleLookup(vehicles);
  const serviceKeys = new Set<string>();
  const parser = new RecordParser(await readTable(content, HISTORY_LAYOUT, options), options, {
    schema: z.object({
      plate: z.string().optional(),
      vin: z.string().optional(),
      date: calendarDateSchema.refine((date) => date <= today, { params: { isFutureDate: true } }),
      description: noteSchema,
      odometer: odometerSchema.optional(),
      odometerUnit: odometerUnitSchema,
      total: createPriceSchema(currency).optional(),
      currency: z.literal(currency).optional(),
      documentNumber: createTextSchema(200).optional(),
      nextDueDate: calendarDateSchema.optional(),
    }),
    omittableKeys: ['odometer', 'total', 'documentNumber', 'nextDueDate'],
    readValues(reader, row) {
      const identifiers = {
        plate: reader.readText(row, 'plate'),
        vin: reader.readText(row, 'vin'),
      };
      const [vehicle] = findVehicles(identifiers);
      return {
        ...identifiers,
        date: reader.readDate(row),
        description: reader.readText(row, 'description'),
        odometer: reader.readInteger(row, 'odometer'),
        odometerUnit: reader.readOdometerUnit(row, vehicle?.odometerUnit ?? 'km'),
        total: reader.readAmount(row, 'total', currency),
        currency: reader.readText(row, 'currency')?.toUpperCase(),
        documentNumber: reader.readText(row, 'documentNumber'),
        nextDueDate: reader.readDate(row, 'nextDueDate'),
      };
    },
    createRecord({ plate, vin, ...service }) {
      const [vehicle, otherVehicle] = findVehicles({ plate, vin });
      const field = vin ? 'vin' : 'plate';
      if (!vehicle) {
        return { problem: { field, cause: (vin ?? plate) ? 'unknown_vehicle' : 'missing' } };
      }
      if (otherVehicle) {
        return { problem: { field: plate ? 'plate' : 'vin', cause: 'ambiguous_vehicle' } };
      }
      const { date, description, total, documentNumber } = service;
      const key = JSON.stringify([vehicle.id, date, description, total, documentNumber]);
      if (serviceKeys.has(key)) {
        return { problem: { field: 'description', cause: 'duplicate' } };
      }
      serviceKeys.add(key);
      return { record: { ...service, vehicleId: vehicle.id } };
    },
  });
  const services = parser.parseRows();
  return { report: parser.createReport(), services };
}
