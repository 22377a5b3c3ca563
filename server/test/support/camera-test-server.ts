import { randomUUID } from 'node:crypto';
import type { FrameRenderer } from '../../dev/ring/mock-frames.js';
import type { MockDevice, MockRingAccount } from '../../dev/ring/mock-ring-account.js';
import { MockRingServer } from '../../dev/ring/mock-ring-server.js';
import type { CameraLinkDto, CameraLinkSettings } from '../../src/camera/camera.dto.js';
import { readBody, type TestClient, type ZoneDto } from './test-client.js';
import { TestServer, type TestServerOptions } from './test-server.js';

export interface ConnectedUser {
  client: TestClient;
  ringAccount: MockRingAccount;
}

export interface LinkedCamera extends ConnectedUser {
  zone: ZoneDto;
  link: CameraLinkDto;
  device: MockDevice;
}

/** A test server whose Ring settings point at its own mock, which shares its clock. */
export class CameraTestServer extends TestServer {
  readonly ring: MockRingServer;

  constructor(renderFrame: FrameRenderer) {
    super();
    this.ring = new MockRingServer({ clock: this.clock, renderFrame });
  }

  override async start(options: TestServerOptions = {}): Promise<this> {
    await this.ring.start();
    return super.start({
      ...options,
      environment: { ...this.ring.getSettings(), ...options.environment },
    });
  }

  override async stop(): Promise<void> {
    await super.stop();
    await this.ring.stop();
  }

  async connectAccount({ client, ringAccount }: ConnectedUser): Promise<void> {
    const claim = await this.ring.enableIntegration(this.url, ringAccount);
    await readBody(client.http.post('/camera/link').send(claim));
  }

  async createConnectedUser(): Promise<ConnectedUser> {
    const user = { client: await this.signIn(), ringAccount: this.ring.findOrCreateAccount() };
    await this.connectAccount(user);
    return user;
  }

  /** Assigns a camera to a new zone of `user`, or of a new user. */
  async linkCamera(
    settings: Partial<CameraLinkSettings> = {},
    user?: ConnectedUser,
  ): Promise<LinkedCamera> {
    const { client, ringAccount } = user ?? (await this.createConnectedUser());
    const zone = await client.createZone();
    const link = await readBody<CameraLinkDto>(
      client.http
        .put(`/camera/link/${randomUUID()}`)
        .send({ deviceId: 'back-garden', zoneId: zone.id, ...settings }),
    );
    return { client, ringAccount, zone, link, device: ringAccount.getDevice(link.deviceId) };
  }
}
