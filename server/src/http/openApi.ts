import {routes, type RouteDefinition} from '@wdm/domain';
import {z} from 'zod';
import {idempotencyHeader} from './idempotency';

const errorSchema = z.object({
  code: z.string(),
  message: z.string(),
  params: z.record(z.string(), z.union([z.string(), z.number()])),
  fields: z.record(z.string(), z.string()).optional(),
});

export function jsonSchemaOf(schema: z.ZodType, io: 'input' | 'output' = 'input') {
  const {$schema: _dialect, ...described} = z.toJSONSchema(schema, {io});
  return described;
}

function parameters(place: 'path' | 'query' | 'header', schema: z.ZodObject | undefined) {
  const {properties = {}, required = []} = schema ? jsonSchemaOf(schema) : {};
  return Object.entries(properties).map(([name, field]) => ({
    name,
    in: place,
    required: required.includes(name),
    schema: field,
  }));
}

const asJson = (schema: object) => ({'application/json': {schema}});

function requestBody({body, multipart, upload}: RouteDefinition) {
  if (upload) return {content: {'application/octet-stream': {}}};
  if (!body) return undefined;
  const schema = jsonSchemaOf(body);
  if (!multipart) return {content: asJson(schema)};
  const properties = {...schema.properties, image: {type: 'string', contentMediaType: 'image/png'}};
  const form = {
    schema: {...schema, properties, required: [...(schema.required ?? []), 'image']},
    encoding: {lines: {contentType: 'application/json'}},
  };
  return {content: {'multipart/form-data': form}};
}

function operation(operationId: string, route: RouteDefinition) {
  const {roles, response} = route;
  return {
    operationId,
    summary: route.summary,
    description: `Roles: ${roles === 'anyone' ? 'no sign-in needed' : roles.join(', ')}`,
    security: roles === 'anyone' ? [] : [{token: []}],
    parameters: [
      ...parameters('path', route.params),
      ...parameters('query', route.query),
      ...parameters('header', route.method === 'GET' ? undefined : idempotencyHeader),
    ],
    requestBody: requestBody(route),
    responses: {
      200: {description: 'Done', content: response === 'file' ? {'*/*': {}} : asJson(jsonSchemaOf(response, 'output'))},
      default: {description: 'Refused', content: asJson({$ref: '#/components/schemas/Error'})},
    },
  };
}

export function openApi(version: string) {
  const paths: Record<string, Record<string, object>> = {};
  for (const [name, route] of Object.entries<RouteDefinition>(routes)) {
    const path = route.path.replace(/:(\w+)/g, '{$1}');
    paths[path] = {...paths[path], [route.method.toLowerCase()]: operation(name, route)};
  }
  return {
    openapi: '3.1.0',
    info: {title: 'Warehouse Delivery Management', version},
    components: {
      securitySchemes: {token: {type: 'http', scheme: 'bearer'}},
      schemas: {Error: jsonSchemaOf(errorSchema, 'output')},
    },
    paths,
  };
}
