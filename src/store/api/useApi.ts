import type {ApiClient} from '../../services/api/createApiClient';
import {useServices} from '../hooks';

export function useApi(): ApiClient {
  return useServices().api;
}
