import { Module } from '@nestjs/common';
import { Expo } from 'expo-server-sdk';
import { NotificationsController } from './notifications.controller.js';
import { NotificationsService } from './notifications.service.js';
import { PushSender } from './push-sender.js';
import { PushTokensRepository } from './push-tokens.repository.js';

@Module({
  controllers: [NotificationsController],
  providers: [
    NotificationsService,
    PushSender,
    PushTokensRepository,
    { provide: Expo, useFactory: () => new Expo() },
  ],
})
export class NotificationsModule {}
