import { Controller, Get, Patch } from '@nestjs/common';
import { Audience, CurrentUserId } from '../../common/access/decorators.js';
import { Returns } from '../../common/decorators.js';
import { JsonBody } from '../../common/request-body/json-body.decorator.js';
import { type ProfileUpdate, profileUpdateSchema, type User, userSchema } from './users.schemas.js';
import { UsersService } from './users.service.js';

@Controller('me')
export class UsersController {
  constructor(private readonly usersService: UsersService) {}

  @Get()
  @Audience('user')
  @Returns(userSchema)
  getProfile(@CurrentUserId() userId: string): Promise<User> {
    return this.usersService.getProfile(userId);
  }

  @Patch()
  @Audience('user')
  @Returns(userSchema)
  updateProfile(
    @CurrentUserId() userId: string,
    @JsonBody(profileUpdateSchema) update: ProfileUpdate,
  ): Promise<User> {
    return this.usersService.updateProfile(userId, update);
  }
}
