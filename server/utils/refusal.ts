import {
  ERRORS,
  SIGN_OUT_MESSAGES,
  type ErrorBody,
  type ErrorCode,
  type SignOutCause,
} from '@voicematch/protocol';

/** Throw one to answer a request or a socket event with an error that the caller may read. */
export class Refusal extends Error {
  readonly body: ErrorBody;

  constructor(code: ErrorCode, message?: string, extras?: Omit<ErrorBody, 'code' | 'message'>) {
    super(message ?? ERRORS[code][1]);
    this.body = { code, message: this.message, ...extras };
  }
}

export function signedOut(cause: SignOutCause): Refusal {
  return new Refusal('unauthorized', SIGN_OUT_MESSAGES[cause], { signedOut: cause });
}
