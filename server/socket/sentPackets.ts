import type { EngineSocket } from './engineSocket';

const empty = (packets: unknown[]): void => void (packets.length = 0);
const emptyOnceSent = (packets: unknown[]): void => process.nextTick(empty, packets);

/**
 * Engine.IO drops a socket's list of packets once it has sent them. That list has usually waited long
 * enough to be old to V8, which then keeps its packets too, and needs full collections twice as often.
 */
export function forgetSentPackets(engineSocket: EngineSocket): void {
  engineSocket.on('flush', emptyOnceSent);
}
