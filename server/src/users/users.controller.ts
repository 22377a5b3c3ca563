import { Body, Controller, Delete, Get, Patch } from '@nestjs/common';
import type { User } from '../database/schema/users.js';
import { EmptyResponse, JsonResponse } from '../http/route.decorators.js';
import { CurrentUser } from '../http/session.decorators.js';
import { userChangesSchema, userSchema, type UserChanges } from './users.dto.js';
import { UsersService } from './users.service.js';

@Controller('me')
export class UsersController {
  constructor(private readonly usersService: UsersService) {}

  @Get()
  @JsonResponse(userSchema)
  getCurrentUser(@CurrentUser() user: User): User {
    return user;
  }

  @Patch()
  @JsonResponse(userSchema)
  updateCurrentUser(
    @CurrentUser() user: User,
    @Body({ schema: userChangesSchema }) changes: UserChanges,
  ): Promise<User> {
    return this.usersService.updateUser(user, changes);
  }

  @Delete()
  @EmptyResponse()
  deleteCurrentUser(@CurrentUser() user: User): Promise<void> {
    return this.usersService.deleteUser(user);
  }
}
