import type { PdfColumn, PdfDescription } from '../../common/pdf/pdf-description.js';
import { createPdfFormats, type PdfFormats } from '../../common/pdf/pdf-formats.js';
import { formatVehicleName } from '../../customers/vehicles/vehicle-rules.js';
import type { Vehicle } from '../../customers/vehicles/vehicles.schemas.js';
import type { ServiceRecordRow } from '../../service-history/service-records.schemas.js';

const RECORD_COLUMNS: PdfColumn[] = [
  { title: 'Date', widthRatio: 0.21 },
  { title: 'Work', widthRatio: 0.32 },
  { title: 'Recorded by', widthRatio: 0.18 },
  { title: 'Odometer', widthRatio: 0.14, align: 'right' },
  { title: 'Cost', widthRatio: 0.15, align: 'right' },
];

interface VehicleHistory {
  vehicle: Vehicle;
  /** Newest first. */
  records: ServiceRecordRow[];
  /** Includes the older records that `records` omits. */
  recordCount: number;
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

export function describeHistory(history: VehicleHistory, countryCode: string): PdfDescription {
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
  const { plate, vin, odometer, odometerUnit } = history.vehicle;
  return {
    title: 'Service history',
    subtitle: plate,
    fileName: 'service-history.pdf',
    countryCode,
    issuer: {
      name: formatVehicleName(history.vehicle),
      details: [
        vin && `VIN ${vin}`,
        odometer !== null && `Latest odometer ${formats.formatNumber(odometer)} ${odometerUnit}`,
      ],
    },
    sections: [
      { kind: 'table', columns: RECORD_COLUMNS, rows: rows.map((cells) => ({ cells })) },
      { kind: 'caption', text: describeCoverage(history, formats) },
    ],
  };
}
