import { startStandInShareServer } from './startStandInShareServer';

const DEFAULT_PORT = 8787;

async function main(): Promise<void> {
  const { url } = await startStandInShareServer({
    host: process.env.HOST,
    port: Number(process.env.PORT ?? DEFAULT_PORT),
  });
  const switchesUrl = `${url.replace('//0.0.0.0', '//localhost')}/switches`;

  console.log(`Stand-in share server listening at ${url}. Files are held in memory.
  Delay:       curl -X PATCH ${switchesUrl} -d '{"delayMs":20000}'
  Refuse:      curl -X PATCH ${switchesUrl} -d '{"refusalStatus":503}'
  Go offline:  curl -X PATCH ${switchesUrl} -d '{"isOffline":true}'
  Reset:       curl -X DELETE ${switchesUrl}`);
}

void main();
