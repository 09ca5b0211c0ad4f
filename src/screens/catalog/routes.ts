import type {StackRoute} from '../../navigation/types';
import {ServiceListScreen} from './ServiceListScreen';
import {ServiceFormScreen} from './serviceForm/ServiceFormScreen';
import {StarterServicesScreen} from './starter/StarterServicesScreen';

export const catalogRoutes: StackRoute[] = [
  {name: 'ServiceList', component: ServiceListScreen, ownerOnly: true},
  {name: 'ServiceForm', component: ServiceFormScreen, ownerOnly: true},
  {name: 'StarterServices', component: StarterServicesScreen, ownerOnly: true},
];
