import ipaddr from 'ipaddr.js';

/** An IPv6 subscriber controls a whole /64 prefix, so its addresses count as one client. */
export function getClientNetwork(clientAddress: string): string {
  if (!ipaddr.isValid(clientAddress)) return clientAddress;
  const address = ipaddr.process(clientAddress);
  return address instanceof ipaddr.IPv6
    ? new ipaddr.IPv6(address.parts.fill(0, 4)).toString()
    : address.toString();
}
