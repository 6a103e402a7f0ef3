import ipaddr from 'ipaddr.js';

// A provider gives each IPv6 customer a whole subnet, commonly a /56, to choose addresses from.
const IPV6_PREFIX_LENGTH = 56;

/** Returns the rate limit subject for `request.ip`, which is undefined after a disconnect. */
export function getClientSubnet(ipAddress: string | undefined): string {
  if (!ipAddress || !ipaddr.isValid(ipAddress)) return 'unknown';
  const address = ipaddr.process(ipAddress);
  if (address.kind() === 'ipv4') return address.toString();
  return ipaddr.IPv6.networkAddressFromCIDR(`${ipAddress}/${IPV6_PREFIX_LENGTH}`).toString();
}
