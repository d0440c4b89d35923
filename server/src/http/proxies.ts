import {BlockList, isIPv6, type Server} from 'node:net';

const familyOf = (address: string) => (isIPv6(address) ? 'ipv6' : 'ipv4');

/** Behind a proxy the server speaks plain HTTP, so it hangs up on all but that proxy and its own machine. */
export function admitOnlyProxies(server: Server, proxies: string[]): void {
  const admitted = new BlockList();
  for (const entry of [...proxies, '127.0.0.1', '::1']) {
    const [address = '', prefix] = entry.split('/');
    if (prefix) admitted.addSubnet(address, Number(prefix), familyOf(address));
    else admitted.addAddress(address, familyOf(address));
  }
  server.on('connection', socket => {
    const {remoteAddress = ''} = socket;
    if (!admitted.check(remoteAddress, familyOf(remoteAddress))) socket.destroy();
  });
}
