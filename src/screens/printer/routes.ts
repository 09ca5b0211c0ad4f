import type {StackRoute} from '../../navigation/types';
import {PrinterScreen} from './PrinterScreen';

export const printerRoutes: StackRoute[] = [
  {name: 'Printer', component: PrinterScreen},
];
