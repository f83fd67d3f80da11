import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

/** Logs no header, query string or body, since those hold tokens, passwords and names. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startTimeMs = performance.now();
    response.on('close', () => {
      const { method, path } = request;
      const durationMs = Math.round(performance.now() - startTimeMs);
      const message = response.writableFinished
        ? 'request completed'
        : 'request aborted';
      logger.info(
        { method, path, status: response.statusCode, durationMs },
        message,
      );
    });
    next();
  };
}
