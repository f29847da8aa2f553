import { Injectable } from '@nestjs/common';
import { requireLocationInScope, type Staff } from '../../common/access/session.js';
import { Database } from '../../common/database/database.js';
import { requireFound } from '../../common/errors/api-error.js';
import { MediaService } from '../../common/media/media.service.js';
import type { PdfFile } from '../../common/pdf/pdf-file.js';
import { PdfRenderer } from '../../common/pdf/pdf-renderer.service.js';
import { formatNationalPhone } from '../../common/phone.js';
import { BookingLinksService } from '../../garages/locations/booking-links.service.js';
import { listGarageLocations } from '../directory/directory.repository.js';
import type { BookingPage } from './booking-page.schemas.js';

@Injectable()
export class BookingPageService {
  constructor(
    private readonly database: Database,
    private readonly mediaService: MediaService,
    private readonly pdfRenderer: PdfRenderer,
    private readonly bookingLinksService: BookingLinksService,
  ) {}

  getPage(staff: Staff, locationId: string): BookingPage {
    requireLocationInScope(staff, locationId);
    return { url: this.bookingLinksService.createBookingUrl(locationId) };
  }

  async renderPoster(staff: Staff, locationId: string): Promise<PdfFile> {
    const { url } = this.getPage(staff, locationId);
    const locations = await listGarageLocations(this.database, locationId);
    const { name, garageName, address, town, phone, countryCode, logoMediaId } = requireFound(
      locations.find(({ id }) => id === locationId),
      'location',
      { locationId },
    );
    return this.pdfRenderer.renderPoster(staff, {
      title: 'Book online',
      instruction: 'Scan to book a visit',
      caption: 'See prices and open times. No app or account needed.',
      url,
      fileName: 'booking-poster.pdf',
      countryCode,
      issuer: {
        name: garageName,
        details: [name, address, town, phone && formatNationalPhone(phone)],
      },
      logo: await this.mediaService.findThumbnail(logoMediaId),
    });
  }
}
