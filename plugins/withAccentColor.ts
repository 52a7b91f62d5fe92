import type { ExpoConfig } from 'expo/config';
import {
  AndroidConfig,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
} from 'expo/config-plugins';

import { PALETTES } from '../src/lib/design/colors';

const { Colors, Styles } = AndroidConfig;

const COLOR_NAME = 'colorAccent';

/** Colors Android's alerts, date pickers and text cursors with the app's accent in both schemes. */
export default function withAccentColor(config: ExpoConfig): ExpoConfig {
  config = withAndroidColors(config, (mod) => {
    mod.modResults = Colors.assignColorValue(mod.modResults, {
      name: COLOR_NAME,
      value: PALETTES.light.primary,
    });
    return mod;
  });
  config = withAndroidColorsNight(config, (mod) => {
    mod.modResults = Colors.assignColorValue(mod.modResults, {
      name: COLOR_NAME,
      value: PALETTES.dark.primary,
    });
    return mod;
  });
  return withAndroidStyles(config, (mod) => {
    mod.modResults = Styles.assignStylesValue(mod.modResults, {
      add: true,
      parent: Styles.getAppThemeGroup(),
      name: COLOR_NAME,
      value: `@color/${COLOR_NAME}`,
    });
    return mod;
  });
}
