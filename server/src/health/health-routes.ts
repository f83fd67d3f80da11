import { z } from 'zod';
import { publicAccess } from '../auth/access.js';
import { gyms } from '../db/schema.js';
import { ApiError } from '../http/api-error.js';
import { defineRoute } from '../http/route.js';

export const healthRoutes = [
  defineRoute({
    method: 'get',
    path: '/health',
    operationId: 'getHealth',
    tag: 'health',
    summary: 'Check that the database answers and has been migrated',
    access: publicAccess,
    input: {},
    reply: z.object({ status: z.literal('ok') }).meta({ id: 'Health' }),
    async handle({ context }) {
      try {
        await context.database.select({ id: gyms.id }).from(gyms).limit(1);
      } catch (error) {
        context.logger.error({ error }, 'health check failed');
        throw new ApiError(
          'database_unavailable',
          'the database is unreachable or has not been migrated',
        );
      }
      return { status: 'ok' as const };
    },
  }),
];
