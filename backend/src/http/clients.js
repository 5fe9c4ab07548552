import { isIPv6 } from 'node:net';

const IPV6_GROUPS = 8;
const PREFIX_DIGITS = 56 / 4;

/**
 * The address that limits count a request against. One home has a whole range of IPv6 addresses,
 * so those count by their first 56 bits.
 */
export function clientAddress({ ip }) {
  const isIPv4 = !isIPv6(ip) || ip.includes('.');
  if (isIPv4) return ip;
  const [head, tail = []] = ip.split('::').map((half) => half.split(':').filter(Boolean));
  const zeros = Array(IPV6_GROUPS - head.length - tail.length).fill('0');
  const digits = [...head, ...zeros, ...tail].map((group) => group.padStart(4, '0')).join('');
  return digits.slice(0, PREFIX_DIGITS);
}
