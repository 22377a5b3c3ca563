import { expect, it } from 'vitest';
import { getClientNetwork } from './client-network.js';

it.each([
  ['192.0.2.1', '192.0.2.1'],
  ['::ffff:192.0.2.1', '192.0.2.1'],
  ['2001:db8:1:2:aaaa:bbbb:cccc:dddd', '2001:db8:1:2::'],
  ['2001:DB8:1:2::9', '2001:db8:1:2::'],
  ['unknown', 'unknown'],
])('counts %s as the client %s', (address, expectedNetwork) => {
  expect(getClientNetwork(address)).toBe(expectedNetwork);
});
