import type {FastifyError, FastifyReply, FastifyRequest} from 'fastify';
import fastifyPlugin from 'fastify-plugin';
import pg from 'pg';
import {ApiError} from '../errors';

/** The SQLSTATE class of values that PostgreSQL cannot store. */
const DATA_EXCEPTION_CLASS = '22';

function toApiError(error: FastifyError | ApiError): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (
    error instanceof pg.DatabaseError &&
    error.code?.startsWith(DATA_EXCEPTION_CLASS)
  ) {
    return new ApiError(400, 'invalid_request', 'A value is out of range.');
  }
  const {statusCode = 500, message} = error;
  if (statusCode === 413) {
    return new ApiError(413, 'payload_too_large', message);
  }
  if (statusCode >= 400 && statusCode < 500) {
    return new ApiError(statusCode, 'invalid_request', message);
  }
  return new ApiError(500, 'internal_error', 'An internal error occurred.');
}

export function sendError(
  error: FastifyError | ApiError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const {statusCode, code, message} = toApiError(error);
  if (statusCode >= 500) {
    request.log.error({err: error}, 'Request failed');
  }
  void reply
    .status(statusCode)
    .type('application/json; charset=utf-8')
    .send({statusCode, code, message});
}

export const errorHandlerPlugin = fastifyPlugin(async app => {
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(() => {
    throw new ApiError(404, 'not_found', 'No route matches the request.');
  });
});
