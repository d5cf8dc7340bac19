import { createContext } from 'react';

import type { AppServices } from '@/services/AppServices';
import type { AppRuntime } from '@/store';

import { useRequiredContext } from './useRequiredContext';

export const RuntimeContext = createContext<AppRuntime | undefined>(undefined);

export function useRuntime(): AppRuntime {
  return useRequiredContext(RuntimeContext, 'RuntimeContext');
}

export function useServices(): AppServices {
  return useRuntime().services;
}
