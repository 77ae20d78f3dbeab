import type { SerializedError } from '@reduxjs/toolkit';
import i18n from '../i18n/i18n';
import type { ErrorCode, ErrorResponse } from './schema.generated';

export type ResponseError = ErrorResponse & { kind: 'response' };

/** `unavailable` is an answer that did not come from the API, such as a proxy's 502 page. */
export type TransportError = { kind: 'network' | 'timeout' | 'unavailable' };

export type RequestError = ResponseError | TransportError;

export type RequestResult = { data: unknown } | { error: RequestError };

/** The `error` of an RTK Query result. */
export type QueryError = RequestError | SerializedError;

type ErrorDescription = Omit<ErrorResponse, 'validationErrors'>;

export function isResponseError(error?: QueryError): error is ResponseError {
  return error !== undefined && 'kind' in error && error.kind === 'response';
}

export function isTransportError(error?: QueryError): error is TransportError {
  return error !== undefined && 'kind' in error && error.kind !== 'response';
}

export function hasErrorCode(
  error: QueryError | undefined,
  code: ErrorCode,
): boolean {
  return isResponseError(error) && error.code === code;
}

/** Returns the member-facing text of `error`. */
export function getErrorMessage(error: QueryError): string {
  if (isResponseError(error)) {
    return translateServerError(error);
  }
  return i18n.t(
    `errors.${isTransportError(error) ? error.kind : 'unexpected'}`,
  );
}

/** The server writes `message` in English; other locales translate it by `code`. */
export function translateServerError({
  code,
  message,
  messageParameters,
}: ErrorDescription): string {
  return i18n.t(`serverErrors.${code}`, {
    defaultValue: message,
    replace: messageParameters,
  });
}
