// Serves the API and the exported web app to the browser tests, one server for each configuration.
import type { NestExpressApplication } from '@nestjs/platform-express';
import type { Request, Response } from 'express';
import { parseArgs } from 'node:util';
import { FakePlantClassifier } from '../../dev/fake-plant-classifier.js';
import { MockRingServer } from '../../dev/ring/mock-ring-server.js';
import { mountMockRingPage } from '../../dev/ring/mount-mock-ring-page.js';
import { PlantClassifier } from '../../src/plant-model/plant-classifier.js';
import createTemplateDatabase from './global-setup.js';
import { FAKE_ANALYSER_OVERRIDE } from './test-plants.js';
import { TestServer, type TestServerOptions } from './test-server.js';

const { positionals } = parseArgs({ allowPositionals: true });
const [webDirectory, fakeModelPort, emailSignInPort, realModelPort] = positionals;

function startServer(port: string, options: TestServerOptions): Promise<TestServer> {
  const server = new TestServer();

  function configureApp(app: NestExpressApplication): void {
    options.configureApp?.(app);
    // The API's own policy forbids the blob: URLs that the web app uses.
    app.useStaticAssets(webDirectory, {
      setHeaders: (response: Response) => response.removeHeader('Content-Security-Policy'),
    });
    app.use('/mock-smtp/codes/:email', (request: Request<{ email: string }>, response: Response) =>
      response.json(server.smtpServer.getLatestCode(request.params.email)),
    );
    app.use(
      '/mock-push/messages/:token',
      (request: Request<{ token: string }>, response: Response) =>
        response.json(server.pushServer.listMessages(request.params.token)),
    );
  }

  return server.start({
    ...options,
    port: Number(port),
    environment: { ...options.environment, RUN_JOB_WORKERS: 'true' },
    configureApp,
  });
}

const classifier = new FakePlantClassifier();
classifier.predictions = [
  { scientificName: 'Solanum lycopersicum', confidence: 0.62 },
  { scientificName: 'Solanum tuberosum', confidence: 0.24 },
  { scientificName: 'Capsicum annuum', confidence: 0.08 },
];

const dropTemplateDatabase = await createTemplateDatabase();
const ringServer = await new MockRingServer().start();
// Playwright waits for the port that opens last.
const servers = [
  await startServer(realModelPort, {}),
  await startServer(emailSignInPort, { useEmailSignIn: true }),
  await startServer(fakeModelPort, {
    overrides: [FAKE_ANALYSER_OVERRIDE, { provide: PlantClassifier, useValue: classifier }],
    environment: ringServer.getSettings(),
    configureApp: (app) => mountMockRingPage(app, ringServer),
  }),
];

async function stopServers(): Promise<void> {
  await Promise.all(servers.map((server) => server.stop()));
  await dropTemplateDatabase();
  process.exit();
}

// npm forwards the signal that the whole process group also receives, so it arrives twice.
let shutdown: Promise<void> | undefined;
process.on('SIGTERM', () => void (shutdown ??= stopServers()));
