import '../global.css';

import { registerRootComponent } from 'expo';
import { type ReactNode, use } from 'react';

import { App } from '@/App';

import { createPreviewAdapters } from './preview/createPreviewAdapters';

const platformPromise = createPreviewAdapters(new URLSearchParams(window.location.search));

function Preview(): ReactNode {
  return <App platform={use(platformPromise)} />;
}

registerRootComponent(Preview);
