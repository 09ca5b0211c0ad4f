import type {PaymentMethod, TemplateStatus} from '@kilau/domain';
import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type {
  NativeStackNavigationOptions,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type {ComponentType} from 'react';
import type {OrderFilter} from '../store/orders/orderFilter';

export type TabParamList = {
  Home: undefined;
  Orders: {filter?: OrderFilter} | undefined;
  Customers: undefined;
  More: undefined;
};

export type ImportKind = 'customers' | 'services';
export type ExportKind =
  ImportKind | 'orders' | 'lines' | 'payments' | 'expenses' | 'report';

export type StackParamList = {
  SignIn: undefined;
  SignUp: undefined;
  ServerAddress: undefined;
  ForgotPassword: {email?: string} | undefined;
  ResetPassword: {email: string};
  Onboarding: undefined;
  CreateBusiness: undefined;
  JoinBusiness: undefined;
  Deactivated: undefined;
  FirstSync: undefined;

  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  NewOrder: {customerId?: string; correctOrderId?: string} | undefined;
  CustomerDetail: {customerId: string};
  CustomerForm: {customerId?: string} | undefined;
  OrderDetail: {orderId: string; isNew?: boolean; changeAmount?: number};
  OrderEdit: {orderId: string};
  Receipt: {orderId: string};
  Printer: undefined;
  Scanner: undefined;
  Drawer: undefined;
  DrawerClose: undefined;
  DrawerShift: {openingId: string};
  ExpenseList: undefined;
  ExpenseForm: undefined;
  Sync: undefined;
  Logs: undefined;
  SwitchCashier: undefined;
  SetPin: undefined;
  Account: undefined;
  ChangePassword: undefined;
  DeleteAccount: undefined;

  ServiceList: undefined;
  ServiceForm: {serviceId?: string} | undefined;
  StarterServices: undefined;
  Rounding: undefined;
  TemplateList: undefined;
  TemplateForm: {status: TemplateStatus};
  ReceiptSettings: undefined;
  Fragrances: undefined;
  BusinessSettings: undefined;
  BranchList: undefined;
  BranchForm: {branchId?: string} | undefined;
  StaffList: undefined;
  StaffMember: {memberId: string};
  Invite: undefined;
  Reports: undefined;
  MethodPayments: {
    method: PaymentMethod;
    from: string;
    to: string;
    branchId?: string;
  };
  ActivityLog: undefined;
  DataTransfer: undefined;
  Import: {kind: ImportKind};
  Export:
    | {from?: string; to?: string; branchId?: string; kind?: ExportKind}
    | undefined;
};

export type ScreenProps<Name extends keyof StackParamList> =
  NativeStackScreenProps<StackParamList, Name>;

export type TabScreenProps<Name extends keyof TabParamList> =
  CompositeScreenProps<
    BottomTabScreenProps<TabParamList, Name>,
    NativeStackScreenProps<StackParamList>
  >;

/** An entry of a feature's `routes.ts`. */
export type StackRoute = {
  [Name in keyof StackParamList]: {
    name: Name;
    component: ComponentType<ScreenProps<Name>>;
    /** The route is not registered for an employee. */
    ownerOnly?: boolean;
    options?: NativeStackNavigationOptions;
  };
}[keyof StackParamList];

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParamList {}
  }
}
