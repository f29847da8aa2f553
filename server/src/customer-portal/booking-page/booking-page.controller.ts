import { Controller, Get, type StreamableFile } from '@nestjs/common';
import { Audience, CurrentStaff } from '../../common/access/decorators.js';
import type { Staff } from '../../common/access/session.js';
import { IdParam, Returns, ReturnsFile } from '../../common/decorators.js';
import { createPdfResponse, PDF_MEDIA_TYPE } from '../../common/pdf/pdf-file.js';
import { type BookingPage, bookingPageSchema } from './booking-page.schemas.js';
import { BookingPageService } from './booking-page.service.js';

@Controller('locations/:id/booking-page')
export class BookingPageController {
  constructor(private readonly bookingPageService: BookingPageService) {}

  @Get()
  @Audience('staff')
  @Returns(bookingPageSchema)
  getBookingPage(@CurrentStaff() staff: Staff, @IdParam() locationId: string): BookingPage {
    return this.bookingPageService.getPage(staff, locationId);
  }

  @Get('pdf')
  @Audience('staff')
  @ReturnsFile(PDF_MEDIA_TYPE)
  async getBookingPosterPdf(
    @CurrentStaff() staff: Staff,
    @IdParam() locationId: string,
  ): Promise<StreamableFile> {
    return createPdfResponse(await this.bookingPageService.renderPoster(staff, locationId));
  }
}
