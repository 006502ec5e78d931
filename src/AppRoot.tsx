import { ExpoRoot } from 'expo-router';

import { ServicesContext, type Services } from '@/services';

const routeContext = require.context('../app', true, /\.tsx$/);

export function AppRoot({ services }: { services: Services }) {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routeContext} />
    </ServicesContext>
  );
}
