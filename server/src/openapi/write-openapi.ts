import { writeFile } from 'node:fs/promises';
import { NestFactory } from '@nestjs/core';
import { DocumentBuilder, SwaggerModule, type SwaggerDocumentOptions } from '@nestjs/swagger';
import { z } from 'zod';
import { AppModule } from '../app.module.js';
import { systemClock } from '../common/clock.js';
import { parseConfig } from '../config/config.js';

/** Converts to JSON Schema 2020-12: unlike the default, OpenAPI 3.0, it can express tuples. */
const convertSchema: SwaggerDocumentOptions['standardSchemaConverter'] = (schema) => {
  // Zod inlines the root schema. As a property, a named schema becomes a reference instead.
  const { properties, $defs } = z.toJSONSchema(z.object({ root: schema }), { io: 'input' });
  return { schema: properties?.root, components: $defs };
};

// Preview mode resolves the module graph without instantiating providers, so no database is needed.
const config = parseConfig({ DATABASE_URL: 'postgres://unused' });
const appModule = AppModule.register({ config, clock: systemClock });
const app = await NestFactory.create(appModule, { preview: true, logger: ['error'] });
const metadata = new DocumentBuilder()
  .setOpenAPIVersion('3.1.0')
  .setTitle('Downwind')
  .setDescription('Balloon position relay and retrieve routing.')
  .setVersion('1.0.0')
  .addBearerAuth({ type: 'http', scheme: 'bearer', bearerFormat: 'writeToken' })
  .build();
const document = SwaggerModule.createDocument(app, metadata, {
  operationIdFactory: (_controllerName, methodName) => methodName,
  standardSchemaConverter: convertSchema,
});
await writeFile('openapi.json', `${JSON.stringify(document, null, 2)}\n`);
