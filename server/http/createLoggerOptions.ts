import type { FastifyServerOptions } from 'fastify';

export type LogStream = { write(line: string): void };

function getStackFrames({ stack = '' }: Error): string {
  return stack
    .split('\n')
    .filter((line) => line.startsWith('    at '))
    .join('\n');
}

/** Replaces the default serializers, which log the URL, the client's address and error messages. */
export function createLoggerOptions(stream?: LogStream): FastifyServerOptions['logger'] {
  return {
    stream,
    serializers: {
      req: (request) => ({ method: request.method, route: request.routeOptions.url }),
      err: (error) => ({
        type: error.name,
        message: error.code ?? error.name,
        stack: getStackFrames(error),
      }),
    },
  };
}
