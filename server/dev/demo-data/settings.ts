import sharp from 'sharp';
import { ScheduleChangesService } from '../../src/bookings/schedule-changes/schedule-changes.service.js';
import { MediaService } from '../../src/common/media/media.service.js';
import { GaragesService } from '../../src/garages/garages.service.js';
import { StaffInvitesService } from '../../src/garages/invites/staff-invites.service.js';
import type { DevApp } from '../create-dev-app.js';
import { getDemoDate } from './calendar.js';
import type { DemoGarage } from './garages.js';

const CLOSURE_DAY_OFFSETS = [23, 24];

const LOGO_SVG = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 512 512">
  <rect width="512" height="512" fill="#1d4ed8"/>
  <circle cx="256" cy="256" r="156" fill="none" stroke="#fff" stroke-width="28"/>
  <circle cx="256" cy="256" r="180" fill="none" stroke="#fff" stroke-width="32" stroke-dasharray="47.12"/>
  <path d="M196 330V182l120 148V182" fill="none" stroke="#fff" stroke-width="38" stroke-linecap="round" stroke-linejoin="round"/>
</svg>`;

/** Runs before any job is invoiced, because an invoice copies the logo, tax ID and payment terms. */
export async function seedSettings(
  { app }: DevApp,
  { admin, mainLocation }: DemoGarage,
): Promise<void> {
  const logoImage = await sharp(Buffer.from(LOGO_SVG)).png().toBuffer();
  const logo = await app.get(MediaService).uploadImage(admin.userId, logoImage);
  await app.get(GaragesService).updateGarage(admin, admin.garageId, {
    taxId: '81234 5678 RT0001',
    paymentTermsDays: 14,
    markupPct: 75,
    logoMediaId: logo.id,
    invoiceFooter: 'Parts and labour are guaranteed for 12 months or 20,000 km.',
    paymentInstructions:
      'Card or cash at the desk, or Interac e-Transfer to pay@northside.example.',
    paymentUrl: 'https://pay.northside.example',
  });
  const closureDates = CLOSURE_DAY_OFFSETS.map(getDemoDate);
  await app.get(ScheduleChangesService).updateLocation(admin, mainLocation.id, { closureDates });
}

export async function seedPendingInvite(
  { app, clock }: DevApp,
  { admin, secondLocation }: DemoGarage,
): Promise<void> {
  clock.resetTime();
  await app.get(StaffInvitesService).createInvite(admin, {
    email: 'robin@baylight.test',
    role: 'advisor',
    locationIds: [secondLocation.id],
  });
}
