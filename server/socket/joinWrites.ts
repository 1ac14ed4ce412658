import type { EngineSocket } from './engineSocket';

/**
 * Sends all the packets of one turn of the event loop in one TCP write. A command usually yields two
 * events and an acknowledgement, and each write is a system call and a packet on the radio.
 */
export function joinWrites(engineSocket: EngineSocket): void {
  const { transport } = engineSocket;
  const tcp = engineSocket.request.socket;
  const release = (): void => {
    tcp.cork();
    // Engine.IO holds packets while its transport isn't writable, and sends them on `ready`.
    transport.writable = true;
    transport.emit('ready');
    tcp.uncork();
  };
  engineSocket.on('packetCreate', () => {
    if (!transport.writable) return;
    transport.writable = false;
    process.nextTick(release);
  });
}
