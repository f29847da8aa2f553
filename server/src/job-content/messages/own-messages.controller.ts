import { Controller, Get, Post, Query } from '@nestjs/common';
import type { UserActor } from '../../common/access/actor.js';
import { Audience, CurrentActor } from '../../common/access/decorators.js';
import { IdParam, Returns, ReturnsCreated, ReturnsNoContent } from '../../common/decorators.js';
import { Idempotent } from '../../common/idempotency/idempotent.decorator.js';
import type { Page } from '../../common/pagination.js';
import { JsonBody } from '../../common/request-body/json-body.decorator.js';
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
    @CurrentActor() owner: UserActor,
    @IdParam() jobId: string,
    @Query({ schema: messageQuerySchema }) query: MessageQuery,
  ): Promise<Page<ThreadMessage>> {
    return this.messagesService.listMessages(owner, jobId, query);
  }

  @Post()
  @Audience('user')
  @Idempotent()
  @ReturnsCreated(messageSchema)
  sendOwnMessage(
    @CurrentActor() owner: UserActor,
    @IdParam() jobId: string,
    @JsonBody(messageInputSchema) input: MessageInput,
  ): Promise<ThreadMessage> {
    return this.messagesService.sendMessage(owner, jobId, input);
  }

  @Post('read')
  @Audience('user')
  @ReturnsNoContent()
  markOwnMessagesRead(
    @CurrentActor() owner: UserActor,
    @IdParam() jobId: string,
    @JsonBody(messageReceiptSchema) receipt: MessageReceipt,
  ): Promise<void> {
    return this.messagesService.markMessagesRead(owner, jobId, receipt);
  }
}
