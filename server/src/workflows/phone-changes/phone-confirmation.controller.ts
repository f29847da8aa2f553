import { Controller, Ip, Post } from '@nestjs/common';
import { type User, userSchema } from '../../accounts/users/users.schemas.js';
import { Audience, CurrentUserId } from '../../common/access/decorators.js';
import { Returns, ReturnsNoContent } from '../../common/decorators.js';
import { JsonBody } from '../../common/request-body/json-body.decorator.js';
import {
  type PhoneConfirmationInput,
  phoneConfirmationInputSchema,
} from './phone-confirmation.schemas.js';
import { PhoneConfirmationService } from './phone-confirmation.service.js';

@Controller('me/phone')
export class PhoneConfirmationController {
  constructor(private readonly phoneConfirmationService: PhoneConfirmationService) {}

  @Post('code')
  @Audience('user')
  @ReturnsNoContent()
  requestPhoneCode(@CurrentUserId() userId: string, @Ip() clientAddress: string): Promise<void> {
    return this.phoneConfirmationService.requestPhoneCode(userId, clientAddress);
  }

  @Post('confirmation')
  @Audience('user')
  @Returns(userSchema)
  confirmPhone(
    @CurrentUserId() userId: string,
    @JsonBody(phoneConfirmationInputSchema) input: PhoneConfirmationInput,
  ): Promise<User> {
    return this.phoneConfirmationService.confirmPhone(userId, input.code);
  }
}
