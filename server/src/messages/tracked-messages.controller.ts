import { Body, Controller, Get, Post, Query } from '@nestjs/common';
import { Audience } from '../common/access/decorators.js';
import { Returns, ReturnsCreated, ReturnsNoContent } from '../common/decorators.js';
import { IdempotencyHeader, type IdempotencyKey } from '../common/idempotency/idempotency-key.js';
import type { Page } from '../common/pagination.js';
import { TrackedJobId } from '../tracking/tracked-job-id.js';
import {
  type MessageInput,
  messageInputSchema,
  messagePageSchema,
  type MessageQuery,
  messageQuerySchema,
  type MessageReceipt,
  messageReceiptSchema,
  messageSchema,
  type ThreadMessage,
} from './messages.schemas.js';
import { MessagesService } from './messages.service.js';

@Controller('tracking/:token/messages')
export class TrackedMessagesController {
  constructor(private readonly messagesService: MessagesService) {}

  @Get()
  @Audience('public')
  @Returns(messagePageSchema)
  listTrackedMessages(
    @TrackedJobId() trackedJobId: string,
    @Query({ schema: messageQuerySchema }) query: MessageQuery,
  ): Promise<Page<ThreadMessage>> {
    return this.messagesService.listMessages({ trackedJobId }, query);
  }

  @Post()
  @Audience('public')
  @ReturnsCreated(messageSchema)
  sendTrackedMessage(
    @TrackedJobId() trackedJobId: string,
    @Body({ schema: messageInputSchema }) input: MessageInput,
    @IdempotencyHeader() idempotencyKey: IdempotencyKey,
  ): Promise<ThreadMessage> {
    return this.messagesService.sendMessage({ trackedJobId }, input, idempotencyKey);
  }

  @Post('read')
  @Audience('public')
  @ReturnsNoContent()
  markTrackedMessagesRead(
    @TrackedJobId() trackedJobId: string,
    @Body({ schema: messageReceiptSchema }) receipt: MessageReceipt,
  ): Promise<void> {
    return this.messagesService.markMessagesRead({ trackedJobId }, receipt);
  }
}
