import { registerRootComponent } from 'expo';
import { createElement, type ReactElement } from 'react';

import { App } from '@/app/App';
import { deviceServices } from '@/device/services';
import { registerWidgetTask } from '@/device/widgets';

function Root(): ReactElement {
  return createElement(App, { services: deviceServices });
}

registerRootComponent(Root);
registerWidgetTask();
