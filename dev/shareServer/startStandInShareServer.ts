import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import cors from 'cors';
import express, { type NextFunction, type Request, type Response } from 'express';
import { MulterError } from 'multer';

import { SECURITY_HEADERS } from '../../server/http/headers';
import { NOT_FOUND_PAGE } from '../../server/http/pages';
import { createSharesRouter } from './createSharesRouter';
import {
  createSwitchesMiddleware,
  createSwitchesRouter,
  DEFAULT_SWITCHES,
  type Switches,
} from './switches';

type StandInShareServer = {
  url: string;
  /** Assign to a property to change how later requests are handled. */
  switches: Switches;
  /** Stops listening and ends every open connection. */
  close(): Promise<void>;
};

/** Answers a request whose body could not be parsed. Express requires all four parameters. */
function sendParseError(
  error: Error,
  _request: Request,
  response: Response,
  _next: NextFunction,
): void {
  const isTooLarge = error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE';
  response.status(isTooLarge ? 413 : 400).json({ message: error.message });
}

/** Starts an in-memory share server, by default on a free loopback port. */
export async function startStandInShareServer({
  host = '127.0.0.1',
  port = 0,
}: { host?: string; port?: number } = {}): Promise<StandInShareServer> {
  const switches = { ...DEFAULT_SWITCHES };
  const app = express()
    .use(cors())
    .use('/switches', createSwitchesRouter(switches))
    .use(createSwitchesMiddleware(switches))
    .use((_request, response, next) => {
      response.set(SECURITY_HEADERS);
      next();
    })
    .use(createSharesRouter())
    .use((_request, response) => response.status(404).send(NOT_FOUND_PAGE))
    .use(sendParseError);

  const server = createServer(app).listen(port, host);
  await once(server, 'listening');

  return {
    url: `http://${host}:${(server.address() as AddressInfo).port}`,
    switches,
    async close() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
