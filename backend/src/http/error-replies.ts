import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';
import { isLockTimeout, isLostConnection, isUnstorableValue, isVanishedRow } from '../db/faults';
import { ApiError } from '../errors';
import { isStorageOutage } from '../integrations/storage/storage';

const invalid = (message: string) => new ApiError(400, 'invalid_input', message);

function explain(error: FastifyError, request: FastifyRequest): ApiError {
  if (error instanceof ApiError) return error;
  const { statusCode = 500, message, validationContext } = error;

  if (isUnstorableValue(error)) return invalid('A value holds a character, number or date that cannot be stored.');
  if (isVanishedRow(error)) {
    request.log.warn({ err: error }, 'request lost a row');
    return new ApiError(404, 'not_found', 'Your account, or something else that this needs, has just been deleted.');
  }
  if (isLostConnection(error) || isLockTimeout(error) || (statusCode >= 500 && isStorageOutage(error))) {
    return new ApiError(503, 'unavailable', 'Mynah is unavailable for a moment. Try again shortly.', {
      headers: { 'retry-after': '5' },
    });
  }
  if (hasZodFastifySchemaValidationErrors(error)) {
    const faults = error.validation.slice(0, 3).map(({ instancePath, message = 'Invalid' }) => {
      const field = instancePath.slice(1).replaceAll('/', '.') || validationContext;
      return `${field}: ${message.replace(/\.?$/, '.')}`;
    });
    return invalid(faults.join(' '));
  }
  if (statusCode === 413) {
    return new ApiError(413, 'too_large', `This call takes at most ${request.routeOptions.bodyLimit} bytes.`);
  }
  if (statusCode >= 400 && statusCode < 500) return new ApiError(statusCode, 'bad_request', message);
  return new ApiError(500, 'internal', 'Something went wrong on our side. Try again.');
}

/** Every failure, whoever raised it, leaves as `{error: {code, message}}`. */
export function replyWithError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { status, code, message, headers } = explain(error, request);
  if (status >= 500) request.log.error({ err: error }, 'request failed');
  void reply
    .status(status)
    .headers({ ...headers, 'content-type': 'application/json; charset=utf-8', 'cache-control': 'no-store' })
    .send(JSON.stringify({ error: { code, message } }));
}
