import { parseSettings } from './settings';
import { startShareServer } from './startShareServer';

async function main(): Promise<void> {
  // The listeners stay attached, because Ctrl+C under npm delivers the signal twice.
  const stopSignal = new Promise((resolve) => {
    process.on('SIGINT', resolve).on('SIGTERM', resolve);
  });
  const server = await startShareServer(parseSettings(process.env));
  await stopSignal;
  await server.close();
}

main().catch((error: Error) => {
  console.error(`The share server failed: ${error.message}`);
  process.exit(1);
});
