import { refusals } from '@hourwell/core';
import type { INestApplication } from '@nestjs/common';
import { DocumentBuilder, SwaggerModule } from '@nestjs/swagger';

/** Serves `/v1/openapi.json`, made on first use from the schemas that check the requests. */
export function serveOpenApi(app: INestApplication): void {
  const bearer = { type: 'http', bearerFormat: 'opaque' } as const;
  const outline = new DocumentBuilder()
    .setTitle('Hourwell')
    .setVersion('1')
    .addBearerAuth(bearer, 'sessionToken')
    .addBearerAuth(bearer, 'platformKey')
    .addSecurityRequirements('sessionToken')
    .addGlobalResponse({
      status: '4XX',
      description: 'A refusal',
      schema: {
        type: 'object',
        required: ['code', 'message', 'params'],
        properties: {
          code: { type: 'string', enum: Object.keys(refusals) },
          message: { type: 'string' },
          params: { type: 'object' },
        },
      },
    })
    .addGlobalResponse({ status: 200, description: 'The answer', schema: { type: 'object' } })
    .build();
  SwaggerModule.setup('v1/openapi', app, () => SwaggerModule.createDocument(app, outline), {
    ui: false,
    raw: ['json'],
    jsonDocumentUrl: 'v1/openapi.json',
  });
}
