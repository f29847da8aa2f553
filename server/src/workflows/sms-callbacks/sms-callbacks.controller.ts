import type { IncomingMessage } from 'node:http';
import { All, Controller, HttpCode, HttpStatus, Req, UseGuards } from '@nestjs/common';
import { ApiExcludeController } from '@nestjs/swagger';
import type { Request } from 'express';
import { Audience } from '../../common/access/decorators.js';
import { Config } from '../../common/config.js';
import { parseInput } from '../../common/errors/validation.pipe.js';
import { ReadsBody } from '../../common/request-body/json-body.decorator.js';
import { readCallbackFields } from './callback-field-rules.js';
import { CallbackSecretGuard } from './callback-secret.guard.js';
import { smsReceiptSchema, smsReplySchema } from './sms-callbacks.schemas.js';
import { SmsReceiptsService } from './sms-receipts.service.js';
import { SmsRepliesService } from './sms-replies.service.js';

const CALLBACKS_PATH = '/sms-callbacks';

/** Limits the form parser to these routes. Every other route accepts only JSON. */
export function isFormCallback({ url = '', headers }: IncomingMessage): boolean {
  const contentType = headers['content-type'] ?? '';
  return (
    url.startsWith(CALLBACKS_PATH) && contentType.startsWith('application/x-www-form-urlencoded')
  );
}

/**
 * Absent from the OpenAPI file, because the operator configures the field names.
 * Success is status 200, since some gateways retry after a 204.
 */
@ApiExcludeController()
@Controller(CALLBACKS_PATH)
@UseGuards(CallbackSecretGuard)
export class SmsCallbacksController {
  constructor(
    private readonly config: Config,
    private readonly smsReceiptsService: SmsReceiptsService,
    private readonly smsRepliesService: SmsRepliesService,
  ) {}

  @All('receipts')
  @Audience('public')
  @ReadsBody()
  @HttpCode(HttpStatus.OK)
  receiveSmsReceipt(@Req() request: Request): Promise<void> {
    const fields = readCallbackFields(request, this.config.smsCallbacks.receiptFields);
    return this.smsReceiptsService.handleReceipt(parseInput(smsReceiptSchema, fields, 'receipt'));
  }

  @All('replies')
  @Audience('public')
  @ReadsBody()
  @HttpCode(HttpStatus.OK)
  receiveSmsReply(@Req() request: Request): Promise<void> {
    const fields = readCallbackFields(request, this.config.smsCallbacks.replyFields);
    return this.smsRepliesService.handleReply(parseInput(smsReplySchema, fields, 'reply'));
  }
}
