import type {ApiBody} from '../../services/api/types';
import {useApi} from '../../store/api/useApi';
import {useAppDispatch} from '../../store/hooks';
import {cacheRecords} from '../../store/records/thunks';

export function useUpdateSettings() {
  const api = useApi();
  const dispatch = useAppDispatch();
  return async (body: ApiBody<'patch', '/settings'>) => {
    const business = await api.patch('/settings', {body});
    dispatch(cacheRecords({business}));
  };
}
