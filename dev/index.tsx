import '../global.css';

import { registerRootComponent } from 'expo';

import { App } from '@/App';

import { createPreviewAdapters } from './preview/createPreviewAdapters';

void createPreviewAdapters(new URLSearchParams(window.location.search)).then((platform) => {
  // `npm run bench` times the launch from this mark.
  performance.mark('launch');
  registerRootComponent(() => <App platform={platform} />);
});
