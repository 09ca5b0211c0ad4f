import type {StackRoute} from '../../navigation/types';
import {accountRoutes} from '../account/routes';
import {switchCashierRoute} from '../cashiers/routes';
import {CreateBusinessScreen} from './CreateBusinessScreen';
import {DeactivatedScreen} from './DeactivatedScreen';
import {FirstSyncScreen} from './FirstSyncScreen';
import {ForgotPasswordScreen} from './ForgotPasswordScreen';
import {JoinBusinessScreen} from './JoinBusinessScreen';
import {OnboardingScreen} from './OnboardingScreen';
import {ResetPasswordScreen} from './ResetPasswordScreen';
import {ServerAddressScreen} from './ServerAddressScreen';
import {SignInScreen} from './SignInScreen';
import {SignUpScreen} from './SignUpScreen';

export const signedOutRoutes: StackRoute[] = [
  {name: 'SignIn', component: SignInScreen},
  {name: 'SignUp', component: SignUpScreen},
  {name: 'ServerAddress', component: ServerAddressScreen},
  {name: 'ForgotPassword', component: ForgotPasswordScreen},
  {name: 'ResetPassword', component: ResetPasswordScreen},
  switchCashierRoute,
];

export const onboardingRoutes: StackRoute[] = [
  {name: 'Onboarding', component: OnboardingScreen},
  {name: 'CreateBusiness', component: CreateBusinessScreen},
  {name: 'JoinBusiness', component: JoinBusinessScreen},
  ...accountRoutes,
];

export const deactivatedRoutes: StackRoute[] = [
  {name: 'Deactivated', component: DeactivatedScreen},
  {name: 'JoinBusiness', component: JoinBusinessScreen},
  ...accountRoutes,
];

export const firstSyncRoutes: StackRoute[] = [
  {name: 'FirstSync', component: FirstSyncScreen},
];
