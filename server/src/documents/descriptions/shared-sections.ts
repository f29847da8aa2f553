import type { Invoice } from '../../billing/invoices.schemas.js';
import {
  compactList,
  type PdfDescription,
  type PdfField,
  type PdfParty,
  type SparseList,
} from '../../common/pdf/pdf-description.js';
import type { PdfFormats } from '../../common/pdf/pdf-formats.js';
import { formatNationalPhone } from '../../common/phone.js';
import { formatVehicleName } from '../../customers/vehicles/vehicle-rules.js';
import type { JobSummary } from '../../jobs/jobs.schemas.js';
import type { Letterhead } from '../documents.repository.js';

export const METHOD_LABELS = {
  cash: 'Cash',
  card: 'Card',
  transfer: 'Transfer',
  cheque: 'Cheque',
  other: 'Other',
};

export const CHANNEL_LABELS = {
  app: 'in the app',
  link: 'online',
  phone: 'by phone',
  in_person: 'in person',
};

type LabelledParty = PdfParty & { label: string };

export function joinDetails(...details: SparseList<string>): string {
  return compactList(details).join(' · ');
}

export function describeSeller(
  seller: Invoice['seller'],
  formats: PdfFormats,
): Pick<PdfDescription, 'issuer' | 'countryCode'> {
  const { name, address, town, postcode, phone, taxId, countryCode } = seller;
  const contactLine = joinDetails(
    phone && formatNationalPhone(phone),
    taxId && formats.formatTaxId(taxId),
  );
  const details = [address, formats.formatTownLine(town, postcode), contactLine];
  return { issuer: { name, details }, countryCode };
}

export function describeCustomer(
  label: string,
  { name, address, taxId }: Invoice['customer'],
  formats: PdfFormats,
): LabelledParty {
  return { label, name, details: [address, taxId && formats.formatTaxId(taxId)] };
}

export function describeVehicle(vehicle: Invoice['vehicle'], formats: PdfFormats): LabelledParty {
  const { plate, vin, odometer, odometerUnit } = vehicle;
  return {
    label: 'Vehicle',
    name: formatVehicleName(vehicle),
    details: [
      joinDetails(plate, `${formats.formatNumber(odometer)} ${odometerUnit}`),
      vin && `VIN ${vin}`,
    ],
  };
}

export function describeJobVehicle(
  {
    vehicle,
    vin,
    odometerIn,
    odometerUnit,
  }: Pick<JobSummary, 'vehicle' | 'vin' | 'odometerIn' | 'odometerUnit'>,
  formats: PdfFormats,
): LabelledParty {
  return describeVehicle({ ...vehicle, vin, odometer: odometerIn, odometerUnit }, formats);
}

export function describePaymentOptions(
  options: Pick<Letterhead, 'paymentInstructions' | 'paymentUrl'> | null,
  amountDue: number,
): PdfField[] {
  return options && amountDue > 0
    ? [{ label: 'How to pay', value: options.paymentInstructions, url: options.paymentUrl }]
    : [];
}
