import '../global.css';
import './preview/browserDefaults.css';

import { registerRootComponent } from 'expo';
import { AccessibilityInfo } from 'react-native';

import { App } from '@/App';

import { createPreviewAdapters } from './preview/createPreviewAdapters';
import { simulateFontScale } from './preview/simulateFontScale';

const query = new URLSearchParams(window.location.search);

// react-native-web has only the form of this function that takes no options.
AccessibilityInfo.announceForAccessibilityWithOptions = AccessibilityInfo.announceForAccessibility;

if (query.has('fontScale')) simulateFontScale(Number(query.get('fontScale')));

void createPreviewAdapters(query).then((platform) => {
  if (query.has('databaseError')) {
    platform.connectDatabase = () => Promise.reject(new Error('databaseError is set'));
  }
  // `npm run bench` times the launch from this mark.
  performance.mark('launch');
  registerRootComponent(() => <App platform={platform} />);
});
