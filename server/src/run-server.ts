import { Logger, type INestApplication } from '@nestjs/common';
import { AppConfig } from './config/app-config.js';
import { StartupError } from './config/startup-error.js';

/** Listens, and ties the application's lifetime to the process's. */
export async function runServer(app: INestApplication): Promise<void> {
  const { host, port } = app.get(AppConfig);
  const logger = new Logger('Server');
  // graphile-worker does not await the query that records a job's result, so by default a database
  // outage during a job would end the process. StaleJobRecovery releases that job afterwards.
  process.on('unhandledRejection', (reason) => logger.error(reason));
  app.enableShutdownHooks(['SIGINT', 'SIGTERM'], { useProcessExit: true });

  await (host ? app.listen(port, host) : app.listen(port)).catch((error: NodeJS.ErrnoException) => {
    if (error.syscall !== 'listen') throw error;
    throw new StartupError(`Cannot listen on port ${port} (${error.code}). Free it, or set PORT.`);
  });
  logger.log(`Listening on ${await app.getUrl()}`);
}
