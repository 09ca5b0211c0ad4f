import type {Service} from '@kilau/domain';

import {
  requireOwner,
  requireRecord,
  type RouteRequest,
  type Routes,
} from '../route';
import {saveRecord} from '../state';

type ServiceFields = Pick<Service, 'name' | 'unit' | 'price' | 'estimatedDays'>;

function createService(request: RouteRequest, fields: ServiceFields) {
  const tenant = requireOwner(request);
  return saveRecord(tenant, tenant.services, {
    id: request.state.createId(),
    branchPrices: [],
    minimumQuantity: null,
    turnaroundHours: null,
    iconName: 'washing-machine',
    active: true,
    deleted: false,
    ...fields,
  });
}

function updateService(request: RouteRequest, changes: Partial<Service>) {
  const tenant = requireOwner(request);
  const service = requireRecord(
    tenant.services,
    request.id,
    'service_not_found',
  );
  return saveRecord(tenant, tenant.services, {...service, ...changes});
}

export const catalogRoutes: Routes = {
  'POST /services': (request: RouteRequest<ServiceFields>) =>
    createService(request, request.body),

  'POST /services/batch': (
    request: RouteRequest<{services: ServiceFields[]}>,
  ) => ({
    services: request.body.services.map(fields =>
      createService(request, fields),
    ),
  }),

  'PATCH /services/:id': (request: RouteRequest<Partial<Service>>) =>
    updateService(request, request.body),

  'DELETE /services/:id'(request) {
    const isUsed = [...requireOwner(request).orders.values()].some(order =>
      order.lines.some(line => line.serviceId === request.id),
    );
    return updateService(request, {active: false, deleted: !isUsed});
  },
};
