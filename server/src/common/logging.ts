import type { LoggerService } from '@nestjs/common';
import type { Request, RequestHandler, Response } from 'express';
import type { Logger } from 'pino';
import { pinoHttp } from 'pino-http';

/** Logs the route pattern of each request. URLs, headers and bodies can hold tokens and codes. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return pinoHttp<Request, Response>({
    logger,
    wrapSerializers: false,
    serializers: {
      req: (request: Request) => ({ method: request.method }),
      res: (response: Response) => ({
        route: response.req.route?.path,
        statusCode: response.statusCode,
      }),
      err: (error: Error) => error.message,
    },
  });
}

/** Logs only an error's stack, because the other properties of a pg error hold column values. */
function formatLogMessage(message: unknown): unknown {
  return message instanceof Error ? message.stack : message;
}

export function createNestLogger(logger: Logger): LoggerService {
  return {
    log: (message: unknown) => logger.debug(formatLogMessage(message)),
    warn: (message: unknown) => logger.warn(formatLogMessage(message)),
    error: (message: unknown) => logger.error(formatLogMessage(message)),
  };
}
