import { Body, Controller, Delete, Put } from '@nestjs/common';
import { EmptyResponse } from '../http/route.decorators.js';
import { CurrentSession, type ActiveSession } from '../http/session.decorators.js';
import { pushRegistrationSchema, type PushRegistration } from './notifications.dto.js';
import { NotificationsService } from './notifications.service.js';

@Controller('me/push-token')
export class NotificationsController {
  constructor(private readonly notificationsService: NotificationsService) {}

  @Put()
  @EmptyResponse()
  registerPushToken(
    @CurrentSession() session: ActiveSession,
    @Body({ schema: pushRegistrationSchema }) { token }: PushRegistration,
  ): Promise<void> {
    return this.notificationsService.registerToken(session.id, token);
  }

  @Delete()
  @EmptyResponse()
  removePushToken(@CurrentSession() session: ActiveSession): Promise<void> {
    return this.notificationsService.removeToken(session.id);
  }
}
