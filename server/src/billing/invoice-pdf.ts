import type { StreamableFile } from '@nestjs/common';
import { renderPdf } from '../common/pdf/pdf-document.js';
import { createPdfFormats, type PdfFormats } from '../common/pdf/pdf-formats.js';
import { drawRule, SECTION_GAP } from '../common/pdf/pdf-table.js';
import { type Column, reserveHeight, type TextStyle, writeRow } from '../common/pdf/pdf-text.js';
import { formatNationalPhone } from '../common/phone.js';
import { formatVehicleName } from '../customers/vehicles/vehicle-rules.js';
import { writeCreditNotes, writePayments } from './invoice-pdf-ledger.js';
import { listTaxRows, writeLines } from './invoice-pdf-lines.js';
import type { Invoice } from './invoices.schemas.js';

const STATUS_LABELS = { unpaid: 'Unpaid', partial: 'Partly paid', paid: 'Paid', void: 'Void' };

const LOGO_WIDTH = 150;
const LOGO_HEIGHT = 52;
const HEADER_COLUMNS: Column[] = [{ widthRatio: 0.62 }, { widthRatio: 0.38, align: 'right' }];
const PARTY_COLUMNS: Column[] = [{ widthRatio: 0.5 }, { widthRatio: 0.5 }];
const TOTALS_START_RATIO = 0.4;
const TOTALS_HEIGHT = 98;
const TAX_ROW_HEIGHT = 28;
const TOTALS_COLUMNS: Column[] = [
  { widthRatio: TOTALS_START_RATIO },
  { widthRatio: 0.3 },
  { widthRatio: 0.3, align: 'right' },
];

function joinLines(...lines: (string | null)[]): string {
  return lines.filter(Boolean).join('\n');
}

function drawLogo(document: PDFKit.PDFDocument, logo: Buffer): void {
  const top = document.y;
  document.image(logo, document.page.margins.left, top, {
    fit: [LOGO_WIDTH, LOGO_HEIGHT],
    valign: 'bottom',
  });
  document.y = top + LOGO_HEIGHT + SECTION_GAP / 2;
}

function writeHeader(document: PDFKit.PDFDocument, invoice: Invoice, formats: PdfFormats): void {
  const { seller, status } = invoice;
  const sellerDetails = joinLines(
    seller.address,
    `${seller.town} ${seller.postcode ?? ''}`,
    seller.phone && formatNationalPhone(seller.phone),
    seller.taxId && `Tax ID ${seller.taxId}`,
  );
  const isCredited = invoice.credited > 0 && invoice.credited === invoice.total;
  const invoiceDetails = joinLines(
    `${invoice.number} · ${isCredited ? 'Credited' : STATUS_LABELS[status]}`,
    `Issued ${formats.formatDate(invoice.issueDate)}`,
    `Due ${formats.formatDate(invoice.dueDate)}`,
    `Job ${invoice.jobNumber}`,
  );
  const title = status === 'void' ? 'VOID INVOICE' : 'INVOICE';
  writeRow(document, HEADER_COLUMNS, [seller.name, title], 'title');
  writeRow(document, HEADER_COLUMNS, [sellerDetails, invoiceDetails]);
  document.y += SECTION_GAP / 2;
  drawRule(document, 'light');
}

function writeParties(
  document: PDFKit.PDFDocument,
  { customer, vehicle }: Invoice,
  formats: PdfFormats,
): void {
  const vehicleName = formatVehicleName(vehicle);
  const vehicleDetails = joinLines(
    `Plate ${vehicle.plate}`,
    vehicle.vin && `VIN ${vehicle.vin}`,
    `Odometer ${formats.formatNumber(vehicle.odometer)} ${vehicle.odometerUnit}`,
  );
  document.y += SECTION_GAP / 2;
  writeRow(document, PARTY_COLUMNS, ['BILLED TO', 'VEHICLE'], 'label');
  writeRow(document, PARTY_COLUMNS, [customer.name, vehicleName], 'heading');
  const customerDetails = [customer.address, customer.taxId && `Tax ID ${customer.taxId}`];
  writeRow(document, PARTY_COLUMNS, [customerDetails.filter(Boolean).join('\n'), vehicleDetails]);
}

function writeTotals(document: PDFKit.PDFDocument, invoice: Invoice, formats: PdfFormats): void {
  function writeAmount(label: string, amount: number, style?: TextStyle): void {
    writeRow(document, TOTALS_COLUMNS, ['', label, formats.formatMoney(amount)], style);
  }

  document.y += SECTION_GAP / 2;
  const taxRows = listTaxRows(invoice, formats);
  reserveHeight(document, TOTALS_HEIGHT + taxRows.length * TAX_ROW_HEIGHT);
  for (const { label, amount } of taxRows) {
    writeAmount(label, amount);
  }
  drawRule(document, 'light', TOTALS_START_RATIO);
  writeAmount(`Total (${invoice.currency})`, invoice.total, 'strong');
  if (invoice.credited > 0) {
    writeAmount('Credited', -invoice.credited);
  }
  writeAmount('Paid', invoice.paid);
  drawRule(document, 'dark', TOTALS_START_RATIO);
  writeAmount('Balance due', invoice.balance, 'heading');
}

/** Customers receive this file, so it omits payment notes and all reasons. */
export function renderInvoicePdf(invoice: Invoice, logo?: Buffer): Promise<StreamableFile> {
  const { countryCode } = invoice.seller;
  const formats = createPdfFormats(countryCode, invoice.currency);
  return renderPdf(
    { title: `Invoice ${invoice.number}`, fileName: `${invoice.number}.pdf`, countryCode },
    (document) => {
      if (logo) {
        drawLogo(document, logo);
      }
      writeHeader(document, invoice, formats);
      writeParties(document, invoice, formats);
      writeLines(document, invoice.lines, formats);
      writeTotals(document, invoice, formats);
      writeCreditNotes(document, invoice, formats);
      writePayments(document, invoice, formats);
    },
  );
}
