import {
  askForCodeSchema,
  setPasswordSchema,
  signInSchema,
  type SignInReply,
} from '@hourwell/core';
import { Body, Controller, HttpCode, HttpStatus, Ip, Post } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { Caller, OpenTo } from './access.guard';
import { AuthService, type Claim, type Credentials, type NewPassword } from './auth.service';
import type { SignedIn } from './callers';
import { Sessions } from './sessions.service';

@Controller('auth')
export class AuthController {
  constructor(
    private readonly auth: AuthService,
    private readonly sessions: Sessions,
  ) {}

  @Post('sign-in')
  @OpenTo('anyone')
  @HttpCode(HttpStatus.OK)
  @ApiOperation({ security: [] })
  signIn(
    @Body({ schema: signInSchema }) body: Credentials,
    @Ip() address: string,
  ): Promise<SignInReply> {
    return this.auth.signIn(body, address);
  }

  @Post('codes')
  @OpenTo('anyone')
  @HttpCode(HttpStatus.OK)
  @ApiOperation({ security: [] })
  async askForCode(
    @Body({ schema: askForCodeSchema }) body: Claim,
    @Ip() address: string,
  ): Promise<object> {
    await this.auth.askForCode(body, address);
    return {};
  }

  @Post('password')
  @OpenTo('anyone')
  @HttpCode(HttpStatus.OK)
  @ApiOperation({ security: [] })
  async setPassword(
    @Body({ schema: setPasswordSchema }) body: NewPassword,
    @Ip() address: string,
  ): Promise<object> {
    await this.auth.setPassword(body, address);
    return {};
  }

  @Post('sign-out')
  @HttpCode(HttpStatus.OK)
  async signOut(@Caller() caller: SignedIn): Promise<object> {
    await this.sessions.end(caller);
    return {};
  }
}
