import { HttpStatus, Injectable } from '@nestjs/common';
import { emailSchema } from '../../auth/auth.dto.js';
import { Authenticator } from '../../auth/authenticator.js';
import { SignInCodesService } from '../../auth/sign-in-codes.service.js';
import { ApiError } from '../../http/api-error.js';
import { UsersService } from '../../users/users.service.js';
import { AccountLinkingService } from '../accounts/account-linking.service.js';
import type { AccountClaim } from '../camera.dto.js';
import type { LinkForm } from './link-page.dto.js';
import {
  renderConfirmationPage,
  renderConnectedPage,
  renderEmailPage,
} from './link-page.templates.js';

/** One request both signs in and confirms, so the page needs no cookie or session. */
@Injectable()
export class LinkPageService {
  constructor(
    private readonly linkingService: AccountLinkingService,
    private readonly signInCodesService: SignInCodesService,
    private readonly authenticator: Authenticator,
    private readonly usersService: UsersService,
  ) {}

  async openPage(claim: AccountClaim): Promise<string> {
    await this.linkingService.getUnclaimedAccount(claim);
    return renderEmailPage({});
  }

  async submitForm(claim: AccountClaim, form: LinkForm, clientAddress: string): Promise<string> {
    // An invalid nonce must not send mail, use up a code or create a user.
    await this.linkingService.getUnclaimedAccount(claim);
    if (form.step === 'edit-email') return renderEmailPage({ email: form.email });

    const { data: email } = emailSchema.safeParse(form.email);
    if (!email)
      throw new ApiError(HttpStatus.BAD_REQUEST, 'invalid_email', 'email is not an address');
    if (form.step === 'send-code') {
      await this.signInCodesService.sendCode(email, clientAddress);
      return renderConfirmationPage({ email });
    }

    const identity = await this.authenticator.verifyCredentials(
      { email, code: form.code },
      clientAddress,
    );
    const user = await this.usersService.findOrCreateUser(identity);
    await this.linkingService.claimAccount(user, claim);
    return renderConnectedPage({ email: user.email });
  }
}
