import { writeFile } from 'node:fs/promises';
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

await writeFile('openapi.json', `${JSON.stringify(document, null, 2)}\n`);
