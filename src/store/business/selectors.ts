import type {Branch, Business, TemplateStatus} from '@kilau/domain';
import {createSelector} from '@reduxjs/toolkit';

import {getValue} from '../records/shardedMap';
import type {RootState} from '../types';

export function selectBusiness(state: RootState): Business {
  const business = state.records.businesses.list[0];
  if (business === undefined) {
    throw new Error('selectBusiness requires the session status "member"');
  }
  return business;
}

export function selectCurrentBranch(state: RootState): Branch {
  const {branch} = state.records;
  if (branch === null) {
    throw new Error('selectCurrentBranch requires the session status "member"');
  }
  return branch;
}

export const selectBranches = (state: RootState) => state.records.branches.list;

export const selectActiveBranches = createSelector([selectBranches], branches =>
  branches.filter(branch => branch.active),
);

export const selectBranchById = (state: RootState, id: string) =>
  getValue(state.records.branches.byId, id);

export const selectMembers = (state: RootState) => state.records.members.list;

export const selectMemberById = (state: RootState, id: string) =>
  getValue(state.records.members.byId, id);

export const selectServices = createSelector(
  [(state: RootState) => state.records.services.list],
  services => services.filter(service => !service.deleted),
);

export const selectActiveServices = createSelector([selectServices], services =>
  services.filter(service => service.active),
);

/** Also finds a deleted service, to which an old order may refer. */
export const selectServiceById = (state: RootState, id: string) =>
  getValue(state.records.services.byId, id);

export const selectTemplates = (state: RootState) =>
  state.records.templates.list;

export const selectTemplateByStatus = (
  state: RootState,
  status: TemplateStatus,
) => selectTemplates(state).find(template => template.status === status);
