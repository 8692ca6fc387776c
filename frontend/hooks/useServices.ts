import {createContext, useContext} from 'react';

import {phoneServices, type Services} from '@/services/services';

export const ServicesContext = createContext(phoneServices);

export function useServices(): Services {
  return useContext(ServicesContext);
}
