import { refusals } from '@hourwell/core';
import type { INestApplication } from '@nestjs/common';
import {
  DocumentBuilder,
  SwaggerModule,
  type OpenAPIObject,
  type OperationObject,
  type ReferenceObject,
  type SchemaObject,
} from '@nestjs/swagger';
import replySchemas from './reply-schemas.json';

type SchemasByName = Record<string, SchemaObject | ReferenceObject>;

/** `npm run openapi` generates reply-schemas.json from the controllers' return types. */
function addReplySchemas(document: OpenAPIObject): OpenAPIObject {
  const schemas: SchemasByName = replySchemas.operations;
  const operations = Object.values(document.paths).flatMap(
    (pathItem) => Object.values(pathItem) as OperationObject[],
  );
  for (const { operationId = '', responses } of operations) {
    const content = { 'application/json': { schema: schemas[operationId] } };
    responses[200] = { description: 'Success', content };
  }
  // TypeScript adds `undefined` members to the objects in a JSON array, hence the cast.
  const componentSchemas = {
    ...document.components?.schemas,
    ...(replySchemas.components as unknown as SchemasByName),
  };
  return { ...document, components: { ...document.components, schemas: componentSchemas } };
}

/** Serves `/v1/openapi.json`, made on first use from the schemas that check the requests. */
export function serveOpenApi(app: INestApplication): void {
  const bearer = { type: 'http', bearerFormat: 'opaque' } as const;
  const baseDocument = new DocumentBuilder()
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
    .build();
  const createDocument = (): OpenAPIObject =>
    addReplySchemas(SwaggerModule.createDocument(app, baseDocument));
  SwaggerModule.setup('v1/openapi', app, createDocument, {
    ui: false,
    raw: ['json'],
    jsonDocumentUrl: 'v1/openapi.json',
  });
}
