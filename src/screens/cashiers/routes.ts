import type {StackRoute} from '../../navigation/types';
import {SetPinScreen} from './SetPinScreen';
import {SwitchCashierScreen} from './SwitchCashierScreen';

export const switchCashierRoute: StackRoute = {
  name: 'SwitchCashier',
  component: SwitchCashierScreen,
};

export const cashiersRoutes: StackRoute[] = [
  switchCashierRoute,
  {name: 'SetPin', component: SetPinScreen},
];
