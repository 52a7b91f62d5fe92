import { useEffect, useState } from 'react';

import { usePlatform } from './usePlatform';

const CALL_URL = 'tel:988';
const TEXT_URL = 'sms:988';

type CrisisLine = {
  /** Only a hint, since it can be true on a working phone. Never disable a button for it. */
  mayLackTelephony: boolean;
  startCall(): void;
  startText(): void;
};

export function useCrisisLine(): CrisisLine {
  const { linking } = usePlatform();
  const [mayLackTelephony, setMayLackTelephony] = useState(false);

  useEffect(() => {
    void linking.canOpenUrl(CALL_URL).then((canCall) => {
      if (!canCall) setMayLackTelephony(true);
    });
  }, [linking]);

  function openUrl(url: string): void {
    linking.openUrl(url).catch(() => setMayLackTelephony(true));
  }

  return {
    mayLackTelephony,
    startCall: () => openUrl(CALL_URL),
    startText: () => openUrl(TEXT_URL),
  };
}
