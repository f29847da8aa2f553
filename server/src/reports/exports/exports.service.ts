import { Injectable, type StreamableFile } from '@nestjs/common';
import { selectLocationIds, type Staff } from '../../common/access/session.js';
import { Database } from '../../common/database/database.js';
import { createPdfResponse } from '../../common/pdf/pdf-file.js';
import { PdfRenderer } from '../../common/pdf/pdf-renderer.service.js';
import { requireOwnVehicle } from '../../customers/vehicles/vehicles.repository.js';
import {
  countVehicleRecords,
  listVehicleRecords,
} from '../../service-history/history.repository.js';
import type { ServiceRecordRow } from '../../service-history/service-records.schemas.js';
import { createCsvResponse, generateCsv } from './export-csv.js';
import { EXPORT_TABLES } from './exports.repository.js';
import type { ExportKind, ExportQuery, HistoryPdfQuery } from './exports.schemas.js';
import { describeHistory } from './history-pdf.js';
import { loadSalesJournalTable } from './sales-journal.repository.js';

// Layout is synchronous and caches every word, so these limits bound its time and memory.
const MAX_PDF_RECORD_COUNT = 1000;
const MAX_PDF_TEXT_LENGTH = 100_000;

function limitPdfRecords(records: ServiceRecordRow[]): ServiceRecordRow[] {
  let textLength = 0;
  return records.slice(0, MAX_PDF_RECORD_COUNT).filter(({ description }) => {
    textLength += description.length;
    return textLength <= MAX_PDF_TEXT_LENGTH;
  });
}

@Injectable()
export class ExportsService {
  constructor(
    private readonly database: Database,
    private readonly pdfRenderer: PdfRenderer,
  ) {}

  async exportRecords(staff: Staff, kind: ExportKind, query: ExportQuery): Promise<StreamableFile> {
    const locationIds = selectLocationIds(staff, query.locationId);
    const range = { from: query.from ?? '-infinity', to: query.to ?? 'infinity' };
    const table =
      kind === 'sales-journal'
        ? await loadSalesJournalTable(this.database, locationIds, range)
        : EXPORT_TABLES[kind];
    const scopeIds = table.scope === 'garage' ? [staff.garageId] : locationIds;
    const chunks = generateCsv(this.database, table, scopeIds, range, query);
    return createCsvResponse(`${kind}.csv`, chunks);
  }

  async getHistoryPdf(
    userId: string,
    vehicleId: string,
    query: HistoryPdfQuery,
  ): Promise<StreamableFile> {
    const vehicle = await requireOwnVehicle(this.database, userId, vehicleId);
    const records = await listVehicleRecords(this.database, vehicleId, {
      limit: MAX_PDF_RECORD_COUNT,
    });
    const { recordCount } = await countVehicleRecords(this.database, vehicleId);
    const history = { vehicle, records: limitPdfRecords(records), recordCount };
    const description = describeHistory(history, query.countryCode);
    return createPdfResponse(await this.pdfRenderer.renderDocument({ userId }, description));
  }
}
