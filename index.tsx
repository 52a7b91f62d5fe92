import './global.css';

import { registerRootComponent } from 'expo';

import { App } from '@/App';
import { createNativeAdapters } from '@/platform/native/createNativeAdapters';

const platform = createNativeAdapters();

registerRootComponent(() => <App platform={platform} />);
