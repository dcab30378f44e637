import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import { AppRoot } from '@/AppRoot';
import { createDeviceServices } from '@/lib/device/create-device-services';

const services = createDeviceServices();

function DeviceApp(): ReactElement {
  return <AppRoot services={services} />;
}

registerRootComponent(DeviceApp);
