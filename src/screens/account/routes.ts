import type {StackRoute} from '../../navigation/types';
import {AccountScreen} from './AccountScreen';
import {ChangePasswordScreen} from './ChangePasswordScreen';
import {DeleteAccountScreen} from './DeleteAccountScreen';

export const accountRoutes: StackRoute[] = [
  {name: 'Account', component: AccountScreen},
  {name: 'ChangePassword', component: ChangePasswordScreen},
  {name: 'DeleteAccount', component: DeleteAccountScreen},
];
