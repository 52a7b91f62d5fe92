import { networkInterfaces } from 'node:os';

import concurrently from 'concurrently';

import { EXPO_ENVIRONMENT } from './expoEnvironment';

const PHONE_PORT = 8081;
const PREVIEW_PORT = 8082;
const SHARE_PORT = 8787;

function findLanAddress(): string | undefined {
  return Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address;
}

// Expo's own variable overrides the address on a machine that has several networks.
const lanAddress = process.env.REACT_NATIVE_PACKAGER_HOSTNAME ?? findLanAddress() ?? 'localhost';

console.log(`
Rosemary is starting. Press Ctrl-C to stop.

  Phone    Open the development build and enter http://${lanAddress}:${PHONE_PORT}
           (install it once with "npm run ios" or "npm run android")
  Preview  http://localhost:${PREVIEW_PORT}
           http://localhost:${PREVIEW_PORT}/?sample=typical has a sample plan
`);

const { result } = concurrently(
  [
    {
      name: 'phone',
      command: `expo start --dev-client --port ${PHONE_PORT}`,
      env: {
        ...EXPO_ENVIRONMENT,
        REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress,
        SHARE_API_URL: `http://${lanAddress}:${SHARE_PORT}`,
      },
    },
    {
      name: 'preview',
      command: `expo start dev --web --localhost --port ${PREVIEW_PORT}`,
      env: {
        ...EXPO_ENVIRONMENT,
        BROWSER: 'none',
        EXPO_PUBLIC_SHARE_API_URL: `http://localhost:${SHARE_PORT}`,
      },
    },
    {
      name: 'share',
      command: 'tsx dev/shareServer/main.ts',
      env: { HOST: '0.0.0.0', PORT: SHARE_PORT },
    },
  ],
  { killOthersOn: ['failure', 'success'] },
);

result.catch(() => {
  process.exitCode = 1;
});
