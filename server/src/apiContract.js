import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import Ajv from 'ajv/dist/2020.js';
import { middleware as createOpenApiMiddleware } from 'express-openapi-validator';
import { parse } from 'yaml';

const CONTRACT_PATH = fileURLToPath(
  new URL('../openapi.yaml', import.meta.url),
);

// The round trip rejects dates such as 31 February, which PostgreSQL refuses.
const formats = {
  'date-time': {
    type: 'string',
    validate: text => new Date(text).toJSON() === text,
  },
};

/** The `components.schemas` of openapi.yaml. */
export const apiSchemas = parse(readFileSync(CONTRACT_PATH, 'utf8')).components
  .schemas;

const ajv = new Ajv({ formats, keywords: ['components'] }).addSchema(
  { components: { schemas: apiSchemas } },
  'openapi',
);

/** Returns the compiled Ajv validator of a component schema. */
export function getSchemaValidator(schemaName) {
  return ajv.getSchema(`openapi#/components/schemas/${schemaName}`);
}

/** Creates middleware that refuses requests that openapi.yaml does not describe. */
export function createRequestValidator() {
  return createOpenApiMiddleware({
    apiSpec: CONTRACT_PATH,
    formats,
    fileUploader: false,
    validateSecurity: false,
  });
}
