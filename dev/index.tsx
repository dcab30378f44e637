import { AppRoot } from '@/AppRoot';
import { registerRootComponent } from 'expo';
import { use, type ReactNode } from 'react';

import { createPreviewServices } from './create-preview-services';
import { parsePreviewOptions } from './preview-options';

const servicesPromise = createPreviewServices(parsePreviewOptions(window.location.search));

function PreviewApp(): ReactNode {
  return <AppRoot services={use(servicesPromise)} />;
}

registerRootComponent(PreviewApp);
