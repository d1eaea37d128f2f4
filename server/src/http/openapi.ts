import { z } from 'zod';
import {
  createDocument,
  type ZodOpenApiOperationObject,
  type ZodOpenApiPathsObject,
  type ZodOpenApiRequestBodyObject,
  type ZodOpenApiResponsesObject,
} from 'zod-openapi';
import { errorBodySchema } from './api-error.js';
import type { Route } from './route.js';

const binarySchema = z.string().meta({ format: 'binary' });

export function createOpenApiDocument(routes: Route[]): ReturnType<typeof createDocument> {
  const paths: ZodOpenApiPathsObject = {};
  for (const route of routes) {
    paths[route.path] = { ...paths[route.path], [route.method]: describeOperation(route) };
  }
  return createDocument({
    openapi: '3.1.0',
    info: { title: 'Klaijai API', version: '1.1.0' },
    components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    paths,
  });
}

function describeOperation(route: Route): ZodOpenApiOperationObject {
  return {
    operationId: route.operationId,
    summary: route.summary,
    description: `Access: ${[route.access].flat().join(', ')}.`,
    tags: route.tags,
    security: route.access === 'public' ? [] : [{ bearer: [] }],
    requestParams: { path: route.params ?? z.object(), query: route.query ?? z.object() },
    requestBody: describeRequestBody(route),
    responses: {
      ...describeSuccess(route),
      '4XX': { description: 'Error', content: { 'application/json': { schema: errorBodySchema } } },
    },
  };
}

function describeRequestBody({ body, upload }: Route): ZodOpenApiRequestBodyObject | undefined {
  if (upload) {
    const fields = body instanceof z.ZodObject ? body.shape : {};
    const schema = z.strictObject({ ...fields, file: binarySchema });
    return { required: true, content: { 'multipart/form-data': { schema } } };
  }
  return body && { required: true, content: { 'application/json': { schema: body } } };
}

function describeSuccess({ response }: Route): ZodOpenApiResponsesObject {
  if (response === undefined) return { 204: { description: 'No content' } };
  const content =
    typeof response === 'string'
      ? { [response]: { schema: binarySchema } }
      : { 'application/json': { schema: response } };
  return { 200: { description: 'OK', content } };
}
