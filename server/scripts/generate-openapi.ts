import { writeFile } from 'node:fs/promises';
import { basename } from 'node:path';
import { NestFactory } from '@nestjs/core';
import { DocumentBuilder, SwaggerModule } from '@nestjs/swagger';
import { AppModule } from '../src/app.module.js';
import { LIVE_RESOURCES } from '../src/common/live-events/live-events.schemas.js';

const app = await NestFactory.create(AppModule.forRoot(), { preview: true, logger: ['error'] });
const document = SwaggerModule.createDocument(
  app,
  new DocumentBuilder().setTitle('Baylight API').setVersion('1').addBearerAuth().build(),
  { operationIdFactory: (_controllerName, methodName) => methodName },
);

// No HTTP operation refers to the resource names of WebSocket events, and the app needs their type.
document.components = {
  ...document.components,
  schemas: {
    ...document.components?.schemas,
    LiveResource: { type: 'string', enum: [...LIVE_RESOURCES] },
  },
};

/** Documents that `ValidationPipe` rejects unknown fields, in every object schema below `node`. */
function forbidUnknownFields(node: unknown): void {
  if (typeof node !== 'object' || node === null) {
    return;
  }
  if ('$ref' in node && typeof node.$ref === 'string') {
    forbidUnknownFields(document.components?.schemas?.[basename(node.$ref)]);
  }
  if ('properties' in node) {
    Object.assign(node, { additionalProperties: false });
  }
  Object.values(node).forEach(forbidUnknownFields);
}

for (const pathItem of Object.values(document.paths)) {
  for (const method of ['post', 'put', 'patch', 'delete'] as const) {
    forbidUnknownFields(pathItem[method]?.requestBody);
  }
}

await writeFile('openapi.json', `${JSON.stringify(document, null, 2)}\n`);
