import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { ADULT_AGE } from '@voicematch/protocol';
import { readBirthDate } from '../utils/calendar';
import { deviceTimeZone } from '../utils/timeZone';
import { endSessionBecause } from './accountNotices';
import { holdDevice, isDeviceHeld, liftHold, wasRefusedBefore } from './deviceHold';
import { request, type ApiError } from './http';
import { refreshMe } from './me';
import { applyAcceptance } from './terms';

interface Registration {
  birthDate: string;
  /** Empty if the box is not ticked, which can lead only to a refusal. */
  termsVersion: string;
}

/** Resolves to the server's refusal, or to null if it admitted the member. */
async function send(registration: Registration): Promise<ApiError | null> {
  const device = { timeZone: deviceTimeZone(), refusedBefore: await wasRefusedBefore() };
  const reply = request('POST /me/registration', { body: { ...registration, ...device } });
  return applyAcceptance(reply).then(
    () => null,
    (error: ApiError) => error,
  );
}

async function register(registration: Registration): Promise<void> {
  const tooYoung = Number(readBirthDate(registration.birthDate).age) < ADULT_AGE;
  const held = await isDeviceHeld();
  // The screen shows the hold. If an earlier try was refused unheard, asking brings the news.
  if (held && !tooYoung) return refreshMe();

  // Held before sending, so that it makes no difference what becomes of the reply.
  const holding = tooYoung && !held;
  if (holding) await holdDevice();
  const error = await send(registration);

  if (error?.code === 'under_age') return endSessionBecause('under_age');
  // The server's calendar decides: it found an adult, or a date that hasn't come yet.
  const cleared = !error || error.code === 'terms_outdated' || error.code === 'invalid';
  if (!cleared) await Promise.all([refreshMe(), isDeviceHeld()]);
  else if (holding) await liftHold();
  if (error) throw error;
}

export function useRegister(): UseMutationResult<void, ApiError, Registration> {
  return useMutation({ mutationFn: register });
}
