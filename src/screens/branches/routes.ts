import type {StackRoute} from '../../navigation/types';
import {BranchFormScreen} from './BranchFormScreen';
import {BranchListScreen} from './BranchListScreen';

export const branchesRoutes: StackRoute[] = [
  {name: 'BranchForm', component: BranchFormScreen, ownerOnly: true},
  {name: 'BranchList', component: BranchListScreen, ownerOnly: true},
];
