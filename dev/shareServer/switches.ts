import express, { type RequestHandler, Router } from 'express';
import * as v from 'valibot';

const switchesSchema = v.strictObject({
  /** How long each request waits before it is handled. */
  delayMs: v.pipe(v.number(), v.minValue(0), v.maxValue(3_600_000)),
  /** The status that answers each upload and deletion, or null to accept them. */
  refusalStatus: v.nullable(v.pipe(v.number(), v.integer(), v.minValue(200), v.maxValue(599))),
  /** Whether each connection is closed with no response. */
  isOffline: v.boolean(),
});

export type Switches = v.InferOutput<typeof switchesSchema>;

export const DEFAULT_SWITCHES: Readonly<Switches> = {
  delayMs: 0,
  refusalStatus: null,
  isOffline: false,
};

/** Lets a developer read (GET), change (PATCH) and reset (DELETE) `switches`. */
export function createSwitchesRouter(switches: Switches): Router {
  return Router()
    .get('/', (_request, response) => response.json(switches))
    .delete('/', (_request, response) => response.json(Object.assign(switches, DEFAULT_SWITCHES)))
    .patch('/', express.json({ type: '*/*' }), (request, response) => {
      const changes = v.safeParse(v.partial(switchesSchema), request.body);
      if (!changes.success) {
        return response.status(400).json({ message: v.summarize(changes.issues) });
      }
      return response.json(Object.assign(switches, changes.output));
    });
}

/** Applies the current `switches` to each request. */
export function createSwitchesMiddleware(switches: Switches): RequestHandler {
  return (request, response, next) => {
    function handleRequest(): void {
      if (switches.isOffline) {
        request.socket.destroy();
      } else if (switches.refusalStatus !== null && request.method !== 'GET') {
        response.status(switches.refusalStatus).json({ message: 'refusalStatus is set' });
      } else {
        next();
      }
    }

    if (switches.delayMs === 0) {
      handleRequest();
      return;
    }
    const timer = setTimeout(handleRequest, switches.delayMs);
    response.on('close', () => clearTimeout(timer));
  };
}
