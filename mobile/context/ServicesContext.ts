import { createContext } from 'react';
import type { Services } from '@/app/createServices';

export const ServicesContext = createContext<Services | null>(null);
