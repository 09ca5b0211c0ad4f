import type {StackRoute} from '../../navigation/types';
import {DrawerCloseScreen} from './DrawerCloseScreen';
import {DrawerScreen} from './DrawerScreen';
import {DrawerShiftScreen} from './DrawerShiftScreen';

export const drawerRoutes: StackRoute[] = [
  {name: 'Drawer', component: DrawerScreen},
  {name: 'DrawerClose', component: DrawerCloseScreen},
  {name: 'DrawerShift', component: DrawerShiftScreen},
];
