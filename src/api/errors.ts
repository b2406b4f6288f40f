import {isAxiosError} from 'axios';
import type {ErrorBody} from './generated';

export type ErrorCode = ErrorBody['code'];

const GATEWAY_STATUSES = [502, 503, 504];

/** A failed file download. `status` is undefined when no response arrived. */
export class DownloadError extends Error {
  constructor(readonly status?: number) {
    super(`Download failed with HTTP status ${status ?? 'none'}`);
  }
}

function getStatus(error: unknown): number | undefined {
  if (error instanceof DownloadError) {
    return error.status;
  }
  return isAxiosError(error) ? error.response?.status : undefined;
}

function getErrorBody(error: unknown): ErrorBody | undefined {
  return isAxiosError<ErrorBody>(error) ? error.response?.data : undefined;
}

export function getErrorCode(error: unknown): ErrorCode | undefined {
  // A download's error body is not read, so its code follows from the status.
  if (error instanceof DownloadError && error.status === 429) {
    return 'rate_limited';
  }
  return getErrorBody(error)?.code;
}

export function getInvalidFieldNames(error: unknown): string[] {
  return Object.keys(getErrorBody(error)?.fieldErrors ?? {});
}

export function isUnreachableError(error: unknown): boolean {
  const isRequestError = isAxiosError(error) || error instanceof DownloadError;
  const status = getStatus(error);
  return isRequestError && (!status || GATEWAY_STATUSES.includes(status));
}

/** Whether the server refused the request, so that repeating it gives the same result. */
export function isPermanentError(error: unknown): boolean {
  const status = getStatus(error);
  return status !== undefined && status < 500 && status !== 429;
}
