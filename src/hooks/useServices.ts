import { createContext, useContext } from 'react';
import type { Services } from '../services/Services';

export const ServicesContext = createContext<Services | null>(null);

export const useServices = () => useContext(ServicesContext)!;
