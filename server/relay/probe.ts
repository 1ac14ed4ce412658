import { SECOND } from '@voicematch/protocol';
import { randomUUID } from 'node:crypto';
import type { Address } from 'turn-server';
import { relayCredential } from './credentials';
import { TurnClient, TurnRefusal } from './turnClient';

const TIMEOUT_MS = 4 * SECOND;
const RESEND_MS = 250;

type Step = 'allocate' | 'permit' | 'pass';

const REFUSALS: Partial<Record<number, string>> = {
  401:
    "it refuses our credential. TURN_SECRET must equal coturn's static-auth-secret, " +
    "and the two machines' clocks must agree to within a minute",
  486: "it is out of quota. Raise coturn's total-quota",
  508: "it has no port to give. Check coturn's relay-ip, min-port and max-port",
};

const NETWORK_ERRORS: Partial<Record<string, string>> = {
  ENOTFOUND: 'its name is not in the DNS',
  EAI_AGAIN: 'its name could not be looked up',
  ECONNREFUSED: 'nothing listens on that port. Check that coturn is running',
  EHOSTUNREACH: 'there is no route to it',
  ENETUNREACH: 'there is no route to it',
};

function explain(error: unknown, step: Step, timedOut: boolean): string {
  if (timedOut) {
    return step === 'pass'
      ? "it allocates, but a packet did not get from one allocation to another. Check coturn's " +
          'relay-ip, external-ip and allowed-peer-ip'
      : 'it does not answer. Check that coturn is running, and that the firewall lets this port in';
  }
  if (error instanceof TurnRefusal) {
    if (step === 'permit' && error.status === 403)
      return "it won't send to its own address, as every call needs. Check coturn's allowed-peer-ip";
    return REFUSALS[error.status] ?? `it refuses with ${error.message}`;
  }
  const { code = '', message } = error as NodeJS.ErrnoException;
  if (/CERT|SIGNATURE/.test(code)) return `its TLS certificate is not accepted (${message})`;
  return NETWORK_ERRORS[code] ?? `the connection failed (${code || message})`;
}

/**
 * Does what a call does: takes two allocations and passes a packet from one to the other. Resolves
 * to null if that worked, or else to the cause in words. It never rejects.
 */
export async function probeRelay(
  url: string,
  secret: string,
  { timeoutMs = TIMEOUT_MS, signal: stop }: { timeoutMs?: number; signal?: AbortSignal } = {},
): Promise<string | null> {
  const done = new AbortController();
  const timeout = AbortSignal.timeout(timeoutMs);
  const signal = AbortSignal.any([done.signal, timeout, ...(stop ? [stop] : [])]);
  // A name of its own, so that allocations left by a failed probe don't use up the next one's quota.
  const credential = relayCredential(secret, randomUUID(), Date.now());
  const allocated: TurnClient[] = [];
  const allocate = async (): Promise<{ client: TurnClient; address: Address }> => {
    const client = await TurnClient.connect(url, credential, signal);
    const address = await client.allocate();
    allocated.push(client);
    return { client, address };
  };

  let step: Step = 'allocate';
  let resending: NodeJS.Timeout | undefined;
  try {
    const [sender, receiver] = [await allocate(), await allocate()];
    step = 'permit';
    await sender.client.permit(receiver.address);
    await receiver.client.permit(sender.address);
    step = 'pass';
    const send = (): void => sender.client.send(receiver.address, 'probe');
    resending = setInterval(send, RESEND_MS);
    send();
    await receiver.client.nextText();
    return null;
  } catch (error) {
    return explain(error, step, timeout.aborted);
  } finally {
    clearInterval(resending);
    await Promise.allSettled(allocated.map((client) => client.refresh(0)));
    done.abort();
  }
}
