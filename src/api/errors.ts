import {isAxiosError} from 'axios';
import type {ErrorBody} from './generated';

export type ErrorCode = ErrorBody['code'];

const GATEWAY_STATUSES = [502, 503, 504];

function getErrorBody(error: unknown): ErrorBody | undefined {
  return isAxiosError<ErrorBody>(error) ? error.response?.data : undefined;
}

export function getErrorCode(error: unknown): ErrorCode | undefined {
  return getErrorBody(error)?.code;
}

export function getInvalidFieldNames(error: unknown): string[] {
  return Object.keys(getErrorBody(error)?.fieldErrors ?? {});
}

export function isUnreachableError(error: unknown): boolean {
  return (
    isAxiosError(error) &&
    (!error.response || GATEWAY_STATUSES.includes(error.response.status))
  );
}

/** Whether the server refused the request, so that repeating it gives the same result. */
export function isPermanentError(error: unknown): boolean {
  const status = isAxiosError(error) ? error.response?.status : undefined;
  return status !== undefined && status < 500 && status !== 429;
}
