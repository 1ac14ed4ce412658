import { ERRORS, type ErrorBody, type ErrorCode } from '@voicematch/protocol';

/** Throw one to answer a request or a socket event with an error that the caller may read. */
export class Refusal extends Error {
  readonly body: ErrorBody;

  constructor(code: ErrorCode, message?: string, extras?: Omit<ErrorBody, 'code' | 'message'>) {
    super(message ?? ERRORS[code][1]);
    this.body = { code, message: this.message, ...extras };
  }
}
