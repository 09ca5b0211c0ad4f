import {useMemo} from 'react';
import {useDispatch, useSelector, useStore} from 'react-redux';

import type {Services} from '../services/createServices';
import type {AppStore} from './createAppStore';
import type {AppDispatch, RootState} from './types';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();
export const useAppStore = useStore.withTypes<AppStore>();

export function useServices(): Services {
  const dispatch = useAppDispatch();
  return useMemo(
    () => dispatch((_dispatch, _getState, services) => services),
    [dispatch],
  );
}
