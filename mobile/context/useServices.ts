import { useContext } from 'react';
import type { Services } from '@/app/createServices';
import { ServicesContext } from './ServicesContext';

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices needs a ServicesContext above it');
  return services;
}
