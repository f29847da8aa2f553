import { Body, Controller, Get, Post, Query } from '@nestjs/common';
import type { Actor } from '../../common/access/actor.js';
import { Audience, CurrentActor } from '../../common/access/decorators.js';
import { Returns, ReturnsCreated, ReturnsNoContent } from '../../common/decorators.js';
import { Idempotent } from '../../common/idempotency/idempotent.decorator.js';
import type { Page } from '../../common/pagination.js';
import type { TrackingAccess } from '../../jobs/tracking/customer-access.js';
import { TrackedJobAccess } from '../../jobs/tracking/tracked-job-id.js';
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
    @TrackedJobAccess() access: TrackingAccess,
    @Query({ schema: messageQuerySchema }) query: MessageQuery,
  ): Promise<Page<ThreadMessage>> {
    return this.messagesService.listMessages(access, query);
  }

  @Post()
  @Audience('public')
  @Idempotent()
  @ReturnsCreated(messageSchema)
  sendTrackedMessage(
    @TrackedJobAccess() access: TrackingAccess,
    @Body({ schema: messageInputSchema }) input: MessageInput,
    @CurrentActor() actor: Actor,
  ): Promise<ThreadMessage> {
    return this.messagesService.sendMessage(access, input, actor);
  }

  @Post('read')
  @Audience('public')
  @ReturnsNoContent()
  markTrackedMessagesRead(
    @TrackedJobAccess() access: TrackingAccess,
    @Body({ schema: messageReceiptSchema }) receipt: MessageReceipt,
  ): Promise<void> {
    return this.messagesService.markMessagesRead(access, receipt);
  }
}
