import {
  applyDecorators,
  Body,
  Controller,
  Get,
  Header,
  HttpCode,
  HttpStatus,
  Ip,
  Post,
  Query,
  UseFilters,
} from '@nestjs/common';
import { ApiConsumes, ApiDefaultResponse, ApiOkResponse } from '@nestjs/swagger';
import { PublicRoute } from '../../http/session.decorators.js';
import { RING_CALLBACK_PATHS } from '../callbacks/ring-callbacks.dto.js';
import { accountClaimSchema, type AccountClaim } from '../camera.dto.js';
import { LinkPageErrorFilter } from './link-page-error.filter.js';
import { linkFormSchema, type LinkForm } from './link-page.dto.js';
import { LinkPageService } from './link-page.service.js';
import { PAGE_HEADERS } from './page-layout.js';

function HtmlResponse(): MethodDecorator {
  const content = { 'text/html': { schema: { type: 'string' } } };
  return applyDecorators(
    HttpCode(HttpStatus.OK),
    ...Object.entries(PAGE_HEADERS).map(([name, value]) => Header(name, value)),
    ApiOkResponse({ description: 'The page', content }),
    ApiDefaultResponse({ description: 'A page that explains the error', content }),
  );
}

/** The page that Ring opens in the user's browser after they enable the app. */
@Controller(RING_CALLBACK_PATHS.accountLink)
@UseFilters(LinkPageErrorFilter)
export class LinkPageController {
  constructor(private readonly linkPageService: LinkPageService) {}

  @Get()
  @PublicRoute()
  @HtmlResponse()
  openRingLinkPage(@Query({ schema: accountClaimSchema }) claim: AccountClaim): Promise<string> {
    return this.linkPageService.openPage(claim);
  }

  @Post()
  @PublicRoute()
  @ApiConsumes('application/x-www-form-urlencoded')
  @HtmlResponse()
  submitRingLinkForm(
    @Query({ schema: accountClaimSchema }) claim: AccountClaim,
    @Body({ schema: linkFormSchema }) form: LinkForm,
    @Ip() clientAddress: string,
  ): Promise<string> {
    return this.linkPageService.submitForm(claim, form, clientAddress);
  }
}
