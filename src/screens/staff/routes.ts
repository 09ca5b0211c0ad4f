import type {StackRoute} from '../../navigation/types';
import {InviteScreen} from './InviteScreen';
import {StaffListScreen} from './StaffListScreen';
import {StaffMemberScreen} from './StaffMemberScreen';

export const staffRoutes: StackRoute[] = [
  {name: 'Invite', component: InviteScreen, ownerOnly: true},
  {name: 'StaffList', component: StaffListScreen, ownerOnly: true},
  {name: 'StaffMember', component: StaffMemberScreen, ownerOnly: true},
];
