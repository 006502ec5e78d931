import { registerRootComponent } from 'expo';

import { createDeviceServices } from '@/adapters/createDeviceServices';
import { AppRoot } from '@/AppRoot';

const services = createDeviceServices();

function App() {
  return <AppRoot services={services} />;
}

registerRootComponent(App);
