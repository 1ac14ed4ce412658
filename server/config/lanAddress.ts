import { networkInterfaces } from 'node:os';

/** Containers, virtual machines and VPNs, whose addresses a phone can't reach. */
const VIRTUAL = /^(docker|br-|bridge|veth|virbr|vmnet|vmware|vbox|virtualbox|u?tun|wg|tailscale)/i;

/** This machine's IPv4 address on the local network, if it has one. */
export function findLanAddress(interfaces = networkInterfaces()): string | undefined {
  return Object.entries(interfaces)
    .sort(([a], [b]) => Number(VIRTUAL.test(a)) - Number(VIRTUAL.test(b)))
    .flatMap(([, addresses]) => addresses ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .find(({ address }) => !address.startsWith('169.254.'))?.address;
}
