import type { ErrorBody, ErrorCode, Finding } from '@voicematch/protocol';

/** The server's refusals, and the ways in which its answer can fail to arrive. */
export type ApiErrorCode = ErrorCode | 'offline' | 'timeout';

export const OFFLINE = {
  code: 'offline',
  message: 'Can’t reach the server. Check your connection and try again.',
} as const;
export const TIMEOUT = {
  code: 'timeout',
  message: 'The server took too long to answer. Please try again.',
} as const;

/** Follows the filter's own message, so that the member knows what to change. */
const ADVICE: Record<Finding, string> = {
  word: 'A word in it may offend.',
  contact: 'Leave out contact details, such as phone numbers, links and handles.',
  staff_name: 'A nickname can’t look like it belongs to our staff.',
};

/** `message` is always fit to show. */
export class ApiError extends Error {
  readonly code: ApiErrorCode;
  /** The input that caused the refusal, where one did. */
  readonly field?: string;

  constructor(body: Pick<ErrorBody, 'message' | 'field' | 'found'> & { code: ApiErrorCode }) {
    super(body.found ? `${body.message} ${ADVICE[body.found]}` : body.message);
    this.code = body.code;
    this.field = body.field;
  }
}

/** Whether the server's answer is unknown, so that the request may have taken effect. */
export function wasUnanswered({ code }: ApiError): boolean {
  return code === 'offline' || code === 'timeout' || code === 'try_again';
}

/** For a request that may have worked although no answer came: adds what that would mean. */
export function explainIfUnanswered(advice: string): (error: ApiError) => never {
  return (error) => {
    if (!wasUnanswered(error)) throw error;
    throw new ApiError({ code: error.code, message: `${error.message} ${advice}` });
  };
}

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: ApiError;
    /** `persist` keeps a query's data on the device, to be read offline. */
    queryMeta: { persist?: boolean };
  }
}
