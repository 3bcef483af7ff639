import {
  Injectable,
  createParamDecorator,
  type CanActivate,
  type ExecutionContext,
} from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import type { FastifyRequest } from 'fastify';
import type { BusinessCaller } from './callers';
import { PlatformKeys } from './platform-keys.service';
import { Sessions } from './sessions.service';

export type GuardedRequest<Who = BusinessCaller> = FastifyRequest & { caller: Who };

/** A route without this mark is for signed-in practitioners. */
export const OpenTo = Reflector.createDecorator<'anyone' | 'platform'>();

/** The `SignedIn` practitioner, or on a platform route the `BusinessCaller`. */
export const Caller = createParamDecorator(
  (_: unknown, context) => context.switchToHttp().getRequest<GuardedRequest>().caller,
);

@Injectable()
export class AccessGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly sessions: Sessions,
    private readonly platformKeys: PlatformKeys,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const route = [context.getHandler(), context.getClass()];
    const audience = this.reflector.getAllAndOverride(OpenTo, route);
    if (audience === 'anyone') return true;
    const request = context.switchToHttp().getRequest<GuardedRequest>();
    const secret = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
    const keeper = audience === 'platform' ? this.platformKeys : this.sessions;
    request.caller = await keeper.authenticate(secret);
    return true;
  }
}
