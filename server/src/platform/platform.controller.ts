import {
  availabilitySchema,
  businessFileSchema,
  eventRegistrationSchema,
  idField,
  keyField,
  platformPackageSchema,
  platformRequestSchema,
  type AvailabilityQuery,
  type AvailabilityReply,
  type BusinessFile,
  type Changes,
  type EventRegistration,
  type PlatformPackage,
  type PlatformRequest,
  type RequestState,
} from '@hourwell/core';
import {
  Body,
  Controller,
  Get,
  HttpCode,
  HttpStatus,
  Param,
  Post,
  Put,
  Query,
} from '@nestjs/common';
import { ApiBearerAuth } from '@nestjs/swagger';
import { Caller, OpenTo } from '../auth/access.guard';
import type { BusinessCaller } from '../auth/callers';
import { LargeBody } from '../http/bodies';
import { PlatformService } from './platform.service';

@Controller('platform')
@OpenTo('platform')
@ApiBearerAuth('platformKey')
export class PlatformController {
  constructor(private readonly platform: PlatformService) {}

  @Put('business')
  @LargeBody()
  putBusiness(
    @Caller() caller: BusinessCaller,
    @Body({ schema: businessFileSchema }) file: BusinessFile,
  ): Promise<Changes> {
    return this.platform.putBusiness(caller, file);
  }

  @Get('availability')
  availability(
    @Caller() caller: BusinessCaller,
    @Query({ schema: availabilitySchema }) query: AvailabilityQuery,
  ): Promise<AvailabilityReply> {
    return this.platform.availability(caller, query);
  }

  @Post('requests')
  @HttpCode(HttpStatus.OK)
  request(
    @Caller() caller: BusinessCaller,
    @Body({ schema: platformRequestSchema }) request: PlatformRequest,
  ): Promise<Changes> {
    return this.platform.request(caller, request);
  }

  @Get('requests/:id')
  requestState(
    @Caller() caller: BusinessCaller,
    @Param('id', { schema: idField }) id: string,
  ): Promise<RequestState> {
    return this.platform.requestState(caller, id);
  }

  @Put('packages/:key')
  putPackage(
    @Caller() caller: BusinessCaller,
    @Param('key', { schema: keyField }) key: string,
    @Body({ schema: platformPackageSchema }) terms: PlatformPackage,
  ): Promise<Changes> {
    return this.platform.putPackage(caller, key, terms);
  }

  @Post('event-registrations')
  @HttpCode(HttpStatus.OK)
  registerForEvent(
    @Caller() caller: BusinessCaller,
    @Body({ schema: eventRegistrationSchema }) event: EventRegistration,
  ): Promise<Changes> {
    return this.platform.registerForEvent(caller, event);
  }
}
