import { randomUUID } from 'node:crypto';
import type { LoggerService } from '@nestjs/common';
import type { Request, RequestHandler, Response } from 'express';
import type { Logger } from 'pino';
import { pinoHttp } from 'pino-http';

export const REQUEST_ID_HEADER = 'X-Request-Id';

function assignRequestId(_request: Request, response: Response): string {
  const requestId = randomUUID();
  response.setHeader(REQUEST_ID_HEADER, requestId);
  return requestId;
}

/** Logs each request's ID and route pattern. Omits URLs, headers and bodies, which hold secrets. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return pinoHttp<Request, Response>({
    logger,
    genReqId: assignRequestId,
    // Adds `requestId` to every entry of `request.log`.
    quietReqLogger: true,
    customAttributeKeys: { reqId: 'requestId' },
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
export function formatLogMessage(message: unknown): unknown {
  return message instanceof Error ? message.stack : message;
}

export function createNestLogger(logger: Logger): LoggerService {
  return {
    log: (message: unknown) => logger.debug(formatLogMessage(message)),
    warn: (message: unknown) => logger.warn(formatLogMessage(message)),
    error: (message: unknown) => logger.error(formatLogMessage(message)),
  };
}
