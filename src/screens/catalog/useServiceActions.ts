import type {Service} from '@kilau/domain';
import {useApi} from '../../store/api/useApi';
import type {ApiBody} from '../../services/api/types';
import {useAppDispatch} from '../../store/hooks';
import {cacheRecords} from '../../store/records/thunks';

export type NewService = ApiBody<'post', '/services'>;

/** Each action calls the server and shows the result at once. */
export function useServiceActions() {
  const api = useApi();
  const dispatch = useAppDispatch();

  function cacheService(service: Service) {
    dispatch(cacheRecords({services: [service]}));
    return service;
  }

  return {
    async createServices(services: NewService[]) {
      const created = await api.post('/services/batch', {body: {services}});
      dispatch(cacheRecords(created));
    },
    updateService: async (id: string, body: Partial<NewService>) =>
      cacheService(await api.patch('/services/{id}', {path: {id}, body})),
    deleteService: async (id: string) =>
      cacheService(await api.delete('/services/{id}', {path: {id}})),
  };
}
