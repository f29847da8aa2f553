import { Body, Controller, Get, Post, Query } from '@nestjs/common';
import type { Actor } from '../../common/access/actor.js';
import { Audience, CurrentActor, CurrentUserId } from '../../common/access/decorators.js';
import { IdParam, Returns, ReturnsCreated, ReturnsNoContent } from '../../common/decorators.js';
import { Idempotent } from '../../common/idempotency/idempotent.decorator.js';
import type { Page } from '../../common/pagination.js';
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

@Controller('me/jobs/:id/messages')
export class OwnMessagesController {
  constructor(private readonly messagesService: MessagesService) {}

  @Get()
  @Audience('user')
  @Returns(messagePageSchema)
  listOwnMessages(
    @CurrentUserId() ownerUserId: string,
    @IdParam() jobId: string,
    @Query({ schema: messageQuerySchema }) query: MessageQuery,
  ): Promise<Page<ThreadMessage>> {
    return this.messagesService.listMessages({ jobId, ownerUserId }, query);
  }

  @Post()
  @Audience('user')
  @Idempotent()
  @ReturnsCreated(messageSchema)
  sendOwnMessage(
    @CurrentUserId() ownerUserId: string,
    @IdParam() jobId: string,
    @Body({ schema: messageInputSchema }) input: MessageInput,
    @CurrentActor() actor: Actor,
  ): Promise<ThreadMessage> {
    return this.messagesService.sendMessage({ jobId, ownerUserId }, input, actor);
  }

  @Post('read')
  @Audience('user')
  @ReturnsNoContent()
  markOwnMessagesRead(
    @CurrentUserId() ownerUserId: string,
    @IdParam() jobId: string,
    @Body({ schema: messageReceiptSchema }) receipt: MessageReceipt,
  ): Promise<void> {
    return this.messagesService.markMessagesRead({ jobId, ownerUserId }, receipt);
  }
}
