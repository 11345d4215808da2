import { OpenApiGeneratorV31, OpenAPIRegistry } from '@asteasolutions/zod-to-openapi';
import { z } from 'zod';
import { fromKeys } from '@/domain/collections';
import { version } from '@/package.json';
import { apiErrorSchema } from './errors';
import type { Route } from './route';

const PARAMETER = /:(\w+)/g;
const json = (schema: z.ZodType) => ({ 'application/json': { schema } });
const errorReply = z.object({ error: apiErrorSchema }).meta({ id: 'Error' });

export function describeApi(routes: readonly Route[]): object {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'bearer', { type: 'http', scheme: 'bearer' });
  for (const { method, path, summary, access, body, query, reply } of routes) {
    const parameters = [...path.matchAll(PARAMETER)].map(([, name = '']) => name);
    registry.registerPath({
      method: method.toLowerCase() as Lowercase<typeof method>,
      path: path.replace(PARAMETER, '{$1}'),
      summary,
      description: `Access: ${access}.`,
      security: access === 'anyone' ? [] : [{ bearer: [] }],
      request: {
        params: z.object(fromKeys(parameters, () => z.string())),
        query,
        body: body && { content: json(body) },
      },
      responses: {
        ...(reply
          ? { 200: { description: 'Done', content: json(reply) } }
          : { 204: { description: 'Done' } }),
        default: { description: 'Refused', content: json(errorReply) },
      },
    });
  }
  const info = { title: 'Weight Loss Coaching', version };
  return new OpenApiGeneratorV31(registry.definitions).generateDocument({ openapi: '3.1.0', info });
}
