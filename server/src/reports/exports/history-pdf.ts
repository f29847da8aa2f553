import type { StreamableFile } from '@nestjs/common';
import { renderPdf } from '../../common/pdf/pdf-document.js';
import { createPdfFormats, type PdfFormats } from '../../common/pdf/pdf-formats.js';
import { SECTION_GAP, type TableColumn, writeTable } from '../../common/pdf/pdf-table.js';
import { type Column, writeRow } from '../../common/pdf/pdf-text.js';
import { formatVehicleName } from '../../customers/vehicles/vehicle-rules.js';
import type { Vehicle } from '../../customers/vehicles/vehicles.schemas.js';
import type { ServiceRecordRow } from '../../service-history/service-records.schemas.js';

const FULL_WIDTH: Column[] = [{ widthRatio: 1 }];
const VEHICLE_COLUMNS: Column[] = [
  { widthRatio: 0.2 },
  { widthRatio: 0.5 },
  { widthRatio: 0.3, align: 'right' },
];
const RECORD_COLUMNS: TableColumn[] = [
  { title: 'DATE', widthRatio: 0.2 },
  { title: 'WORK', widthRatio: 0.33 },
  { title: 'RECORDED BY', widthRatio: 0.18 },
  { title: 'ODOMETER', widthRatio: 0.14, align: 'right' },
  { title: 'COST', widthRatio: 0.15, align: 'right' },
];

interface VehicleHistory {
  vehicle: Vehicle;
  /** Newest first. */
  records: ServiceRecordRow[];
  /** Includes the older records that `records` omits. */
  recordCount: number;
}

function writeHeader(document: PDFKit.PDFDocument, vehicle: Vehicle, formats: PdfFormats): void {
  const { plate, vin, odometer, odometerUnit } = vehicle;
  const reading =
    odometer === null ? 'Not recorded' : `${formats.formatNumber(odometer)} ${odometerUnit}`;
  writeRow(document, FULL_WIDTH, ['SERVICE HISTORY'], 'label');
  writeRow(document, FULL_WIDTH, [formatVehicleName(vehicle)], 'title');
  document.y += SECTION_GAP;
  writeRow(document, VEHICLE_COLUMNS, ['PLATE', vin ? 'VIN' : '', 'LATEST ODOMETER'], 'label');
  writeRow(document, VEHICLE_COLUMNS, [plate, vin ?? '', reading], 'heading');
  document.y += SECTION_GAP / 2;
}

function describeCoverage(
  { records, recordCount }: VehicleHistory,
  { formatNumber }: PdfFormats,
): string {
  if (records.length < recordCount) {
    return `The newest ${formatNumber(records.length)} of ${formatNumber(recordCount)} entries.`;
  }
  return `${formatNumber(records.length)} ${records.length === 1 ? 'entry' : 'entries'}.`;
}

export function renderHistoryPdf(
  history: VehicleHistory,
  countryCode: string,
): Promise<StreamableFile> {
  const formats = createPdfFormats(countryCode);
  const rows = history.records.map((record) => [
    formats.formatDate(record.date),
    record.description,
    record.garageName ?? 'Owner',
    record.odometer === null
      ? ''
      : `${formats.formatNumber(record.odometer)} ${record.odometerUnit}`,
    formats.formatMoney(record.cost, record.currency),
  ]);
  const title = `Service history of ${history.vehicle.plate}`;
  return renderPdf({ title, fileName: 'service-history.pdf', countryCode }, (document) => {
    writeHeader(document, history.vehicle, formats);
    writeTable(document, RECORD_COLUMNS, rows);
    document.y += SECTION_GAP / 2;
    writeRow(document, FULL_WIDTH, [describeCoverage(history, formats)], 'caption');
  });
}
