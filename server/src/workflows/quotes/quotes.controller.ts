import { Controller, Delete, Get, Patch, Post, Query } from '@nestjs/common';
import { Audience, CurrentStaff, CurrentUserId } from '../../common/access/decorators.js';
import type { Staff } from '../../common/access/session.js';
import { IdParam, Returns, ReturnsCreated } from '../../common/decorators.js';
import { Idempotent } from '../../common/idempotency/idempotent.decorator.js';
import { createPageSchema, type Page } from '../../common/pagination.js';
import { JsonBody } from '../../common/request-body/json-body.decorator.js';
import {
  type OwnJobQuery,
  ownJobQuerySchema,
} from '../../customer-portal/jobs/customer-jobs.schemas.js';
import { type Job, jobSchema } from '../../jobs/jobs.schemas.js';
import {
  type OwnQuote,
  ownQuoteSchema,
  type QuoteInput,
  quoteInputSchema,
  type QuoteLoss,
  quoteLossSchema,
  type QuoteQuery,
  quoteQuerySchema,
  type QuoteSummary,
  quoteSummarySchema,
  type QuoteUpdate,
  quoteUpdateSchema,
} from './quotes.schemas.js';
import { QuotesService } from './quotes.service.js';

/** A quote's ID also addresses the routes of a job's lines, estimates, documents and messages. */
@Controller()
export class QuotesController {
  constructor(private readonly quotesService: QuotesService) {}

  @Get('quotes')
  @Audience('staff')
  @Returns(createPageSchema(quoteSummarySchema))
  listQuotes(
    @CurrentStaff() staff: Staff,
    @Query({ schema: quoteQuerySchema }) query: QuoteQuery,
  ): Promise<Page<QuoteSummary>> {
    return this.quotesService.listQuotes(staff, query);
  }

  @Get('me/quotes')
  @Audience('user')
  @Returns(createPageSchema(ownQuoteSchema))
  listOwnQuotes(
    @CurrentUserId() userId: string,
    @Query({ schema: ownJobQuerySchema.omit({ isOpen: true }) }) query: OwnJobQuery,
  ): Promise<Page<OwnQuote>> {
    return this.quotesService.listOwnQuotes(userId, query);
  }

  @Post('quotes')
  @Audience('staff')
  @Idempotent()
  @ReturnsCreated(jobSchema)
  createQuote(
    @CurrentStaff() staff: Staff,
    @JsonBody(quoteInputSchema) input: QuoteInput,
  ): Promise<Job> {
    return this.quotesService.createQuote(staff, input);
  }

  @Patch('quotes/:id')
  @Audience('staff')
  @Returns(jobSchema)
  updateQuote(
    @CurrentStaff() staff: Staff,
    @IdParam() quoteId: string,
    @JsonBody(quoteUpdateSchema) update: QuoteUpdate,
  ): Promise<Job> {
    return this.quotesService.updateQuote(staff, quoteId, update);
  }

  @Post('quotes/:id/loss')
  @Audience('staff')
  @Returns(jobSchema)
  markQuoteLost(
    @CurrentStaff() staff: Staff,
    @IdParam() quoteId: string,
    @JsonBody(quoteLossSchema) loss: QuoteLoss,
  ): Promise<Job> {
    return this.quotesService.setLostReason(staff, quoteId, loss.reason);
  }

  @Delete('quotes/:id/loss')
  @Audience('staff')
  @Returns(jobSchema)
  reopenQuote(@CurrentStaff() staff: Staff, @IdParam() quoteId: string): Promise<Job> {
    return this.quotesService.setLostReason(staff, quoteId, null);
  }
}
