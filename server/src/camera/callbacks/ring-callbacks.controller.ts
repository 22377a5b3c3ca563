import { Body, Controller, Get, Ip, Post, UseGuards } from '@nestjs/common';
import { ApiConsumes } from '@nestjs/swagger';
import { JsonResponse } from '../../http/route.decorators.js';
import { PublicRoute } from '../../http/session.decorators.js';
import { getClientNetwork } from '../../rate-limits/client-network.js';
import { RateLimiter, type RateLimit } from '../../rate-limits/rate-limiter.js';
import { AccountLinkingService } from '../accounts/account-linking.service.js';
import {
  acknowledgementSchema,
  RING_CALLBACK_PATHS,
  tokenExchangeSchema,
  webhookEventSchema,
  type Acknowledgement,
  type TokenExchange,
  type WebhookEvent,
} from './ring-callbacks.dto.js';
import { RingSignatureGuard } from './ring-signature.guard.js';
import { RingWebhooksService } from './ring-webhooks.service.js';

const ACKNOWLEDGEMENT: Acknowledgement = { status: 'ok' };
/** The request is unsigned, and each one uses part of Ring's request quota. */
const EXCHANGES_PER_CLIENT: RateLimit = { name: 'ring-token-exchanges', maxPerHour: 1000 };

/** Called by Ring's servers. The developer portal checks both URLs with a GET. */
@Controller()
export class RingCallbacksController {
  constructor(
    private readonly linkingService: AccountLinkingService,
    private readonly webhooksService: RingWebhooksService,
    private readonly rateLimiter: RateLimiter,
  ) {}

  @Get(RING_CALLBACK_PATHS.tokenExchange)
  @PublicRoute()
  @JsonResponse(acknowledgementSchema)
  checkRingTokenUrl(): Acknowledgement {
    return ACKNOWLEDGEMENT;
  }

  @Post(RING_CALLBACK_PATHS.tokenExchange)
  @PublicRoute()
  @ApiConsumes('application/x-www-form-urlencoded')
  @JsonResponse(acknowledgementSchema)
  async exchangeRingCode(
    @Body({ schema: tokenExchangeSchema }) { code }: TokenExchange,
    @Ip() clientAddress: string,
  ): Promise<Acknowledgement> {
    await this.rateLimiter.consumeRequest(EXCHANGES_PER_CLIENT, getClientNetwork(clientAddress));
    await this.linkingService.exchangeCode(code);
    return ACKNOWLEDGEMENT;
  }

  @Get(RING_CALLBACK_PATHS.webhook)
  @PublicRoute()
  @JsonResponse(acknowledgementSchema)
  checkRingWebhookUrl(): Acknowledgement {
    return ACKNOWLEDGEMENT;
  }

  @Post(RING_CALLBACK_PATHS.webhook)
  @PublicRoute()
  @UseGuards(RingSignatureGuard)
  @JsonResponse(acknowledgementSchema)
  async receiveRingWebhook(
    @Body({ schema: webhookEventSchema }) event: WebhookEvent,
  ): Promise<Acknowledgement> {
    await this.webhooksService.handleEvent(event);
    return ACKNOWLEDGEMENT;
  }
}
