import { Controller, Get, Post, Query } from '@nestjs/common';
import { Returns, ReturnsCreated, ReturnsNoContent } from '../../common/decorators.js';
import { Idempotent } from '../../common/idempotency/idempotent.decorator.js';
import type { Page } from '../../common/pagination.js';
import { JsonBody } from '../../common/request-body/json-body.decorator.js';
import type { TrackingActor } from '../../jobs/job-access.js';
import { CurrentTrackingActor, TrackingRoute } from '../../jobs/tracking/tracking.decorators.js';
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
  @TrackingRoute()
  @Returns(messagePageSchema)
  listTrackedMessages(
    @CurrentTrackingActor() actor: TrackingActor,
    @Query({ schema: messageQuerySchema }) query: MessageQuery,
  ): Promise<Page<ThreadMessage>> {
    return this.messagesService.listMessages(actor, actor.jobId, query);
  }

  @Post()
  @TrackingRoute()
  @Idempotent()
  @ReturnsCreated(messageSchema)
  sendTrackedMessage(
    @CurrentTrackingActor() actor: TrackingActor,
    @JsonBody(messageInputSchema) input: MessageInput,
  ): Promise<ThreadMessage> {
    return this.messagesService.sendMessage(actor, actor.jobId, input);
  }

  @Post('read')
  @TrackingRoute()
  @ReturnsNoContent()
  markTrackedMessagesRead(
    @CurrentTrackingActor() actor: TrackingActor,
    @JsonBody(messageReceiptSchema) receipt: MessageReceipt,
  ): Promise<void> {
    return this.messagesService.markMessagesRead(actor, actor.jobId, receipt);
  }
}
