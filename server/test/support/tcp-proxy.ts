import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

/** A loopback proxy. Stopping and starting it looks like a restart of its target. */
export class TcpProxy {
  port = 0;
  private readonly sockets = new Set<Socket>();
  private readonly server = createServer((socket) => {
    this.sockets.add(socket);
    pipeline(socket, connect(this.target), socket, () => this.sockets.delete(socket));
  });

  constructor(private readonly target: { host: string; port: number }) {}

  /** Takes a free port the first time, and the same port after `stop`. */
  async start(): Promise<this> {
    await once(this.server.listen(this.port, '127.0.0.1'), 'listening');
    this.port = (this.server.address() as AddressInfo).port;
    return this;
  }

  async stop(): Promise<void> {
    for (const socket of this.sockets) socket.destroy();
    await once(this.server.close(), 'close');
  }
}
