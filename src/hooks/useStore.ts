import { useDispatch, useSelector, useStore } from 'react-redux';

import type { AppRuntime } from '@/store';
import type { RootState } from '@/store/rootReducer';

export const useAppDispatch = useDispatch.withTypes<AppRuntime['store']['dispatch']>();
export const useAppSelector = useSelector.withTypes<RootState>();
export const useAppStore = useStore.withTypes<AppRuntime['store']>();
