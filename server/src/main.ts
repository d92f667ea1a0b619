import { createApp } from './app.ts';
import { parseConfig } from './config.ts';
import { startWorker } from './jobs/worker.ts';
import { describeFailure, openDependencies } from './production.ts';
import { startServer } from './server.ts';

/** Later signals are ignored too: npm forwards a Ctrl+C that the terminal has already delivered. */
function waitForShutdownSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
}

async function runServer(): Promise<void> {
  const dependencies = await openDependencies(parseConfig(process.env));
  const { config, logger, pool } = dependencies;
  const server = await startServer(dependencies, createApp(dependencies), config.HOST);
  const worker = await startWorker(dependencies);
  const shutdownSignal = waitForShutdownSignal();
  logger.info({ port: server.port }, 'Server is listening');

  const signal = await Promise.race([shutdownSignal, worker.promise]);
  if (!signal) {
    await server.close();
    throw new Error('The job worker stopped, so the process exits to be restarted');
  }
  logger.info({ signal }, 'Shutting down');
  await Promise.all([server.close(), worker.stop()]);
  await pool.end();
}

try {
  await runServer();
} catch (error) {
  console.error(describeFailure(error));
  process.exit(1);
}
