import Ionicons from '@expo/vector-icons/Ionicons';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Nunito_600SemiBold } from '@expo-google-fonts/nunito/600SemiBold';
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';
import { useFonts } from 'expo-font';
import { useSetAtom } from 'jotai';
import { useEffect, useState } from 'react';

import { openDatabaseAtom } from '@/atoms/database';
import { FONT_FAMILIES } from '@/lib/design/typography';
import { UnknownMigrationError } from '@/storage/prepareDatabase';

import { usePlatform } from './usePlatform';

const FONT_SOURCES = {
  [FONT_FAMILIES.roundedHeavy]: Nunito_800ExtraBold,
  [FONT_FAMILIES.rounded]: Nunito_600SemiBold,
  [FONT_FAMILIES.body]: Inter_400Regular,
  [FONT_FAMILIES.bodyStrong]: Inter_600SemiBold,
  ...Ionicons.font,
};

type StartupStatus = 'loading' | 'ready' | 'database_error' | 'newer_database';

/** Loads the fonts and opens the database, then hides the splash screen. */
export function useStartup(): { status: StartupStatus; retryStartup(): void } {
  const platform = usePlatform();
  const openDatabase = useSetAtom(openDatabaseAtom);
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);

  const [databaseStatus, setDatabaseStatus] = useState<StartupStatus>('loading');

  // After a font error the app runs with the system's fonts.
  const status = areFontsLoaded || fontError ? databaseStatus : 'loading';

  useEffect(() => {
    if (databaseStatus !== 'loading') return;
    openDatabase(platform).then(
      () => setDatabaseStatus('ready'),
      (error: unknown) =>
        setDatabaseStatus(
          error instanceof UnknownMigrationError ? 'newer_database' : 'database_error',
        ),
    );
  }, [databaseStatus, openDatabase, platform]);

  useEffect(() => {
    if (status !== 'loading') platform.hideSplashScreen();
  }, [status, platform]);

  return { status, retryStartup: () => setDatabaseStatus('loading') };
}
