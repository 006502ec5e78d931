import { createContext, useContext, useEffect, useState, type PropsWithChildren } from 'react';

import { useServices } from '@/services';

import { createStores, type Stores } from './createStores';

const StoresContext = createContext<Stores | null>(null);

export function StoresProvider({ children }: PropsWithChildren) {
  const services = useServices();
  const [stores] = useState(() => createStores(services));

  useEffect(() => {
    void stores.dataStore.getState().load();
    return stores.todayStore.getState().startTracking();
  }, [stores]);

  return <StoresContext value={stores}>{children}</StoresContext>;
}

export function useStores(): Stores {
  const stores = useContext(StoresContext);
  if (!stores) throw new Error('useStores requires a StoresProvider.');
  return stores;
}
