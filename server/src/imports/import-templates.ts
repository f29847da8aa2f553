import { StreamableFile } from '@nestjs/common';
import type { ImportKind } from './imports.schemas.js';

/** A template has no example row, which a user could import by mistake. */
const HEADER_LINES: Record<ImportKind, string> = {
  customers: 'Name,Mobile,Email,Address,Plate,Make,Model,Year,VIN,Odometer',
  parts: 'SKU,Name,Quantity,Cost,Price,Min Quantity,Barcode,Shelf',
  log_entries: 'Date,Odometer,Description,Cost,Currency,Notes',
  service_history: 'Plate,VIN,Date,Odometer,Work,Total,Invoice Number,Next Due Date',
};

export function createTemplateFile(kind: ImportKind): StreamableFile {
  return new StreamableFile(Buffer.from(`${HEADER_LINES[kind]}\r\n`), {
    type: 'text/csv; charset=utf-8',
    disposition: `attachment; filename="${kind.replace('_', '-')}-template.csv"`,
  });
}
