import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { refusalStatus } from '@congress/core/contract/api';
import { Refusal } from '../refusal';

const FIELD_FAULTS: Record<string, string> = {
  tooLong: 'is too long',
  badCharacters: 'holds a NUL character or half of a surrogate pair',
  required: 'is empty',
  email: "isn't an e-mail address",
  code: "isn't 8 digits",
};

function asRefusal(error: FastifyError) {
  if (error instanceof Refusal) {
    return error;
  }
  if (error.validation) {
    const faults = error.validation
      .slice(0, 5)
      .map(({ instancePath, message = '' }) => {
        const field = instancePath.slice(1) || error.validationContext;
        return FIELD_FAULTS[message]
          ? `${field} ${FIELD_FAULTS[message]}.`
          : `${field}: ${message}.`;
      });
    return new Refusal('invalid', faults.join(' '));
  }
  if (error.statusCode === 413) {
    return new Refusal(
      'too_large',
      'The request is larger than the limit of 1 MB.',
      { megabytes: 1 },
    );
  }
  if (error.statusCode === 415) {
    return new Refusal(
      'invalid',
      "Send JSON with the content-type application/json, and a file's bytes with application/octet-stream.",
    );
  }
  return error.statusCode && error.statusCode < 500
    ? new Refusal('invalid', error.message)
    : null;
}

export function answerError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
) {
  const refusal =
    error === request.raw.errored
      ? new Refusal('invalid', 'The request was cut off.')
      : asRefusal(error);
  reply.type('application/json');
  if (!refusal) {
    // The stack alone: a database error's other fields can quote what users wrote.
    request.log.error(
      `${request.method} ${request.routeOptions.url} failed: ${error.stack}`,
    );
    return reply
      .code(500)
      .send({ code: 'server_error', message: 'The server failed. Try again.' });
  }
  const { code, message, details } = refusal;
  return reply.code(refusalStatus[code]).send({ code, message, details });
}
