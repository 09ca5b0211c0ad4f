import type {StackRoute} from '../../navigation/types';
import {ScannerScreen} from './ScannerScreen';

export const scannerRoutes: StackRoute[] = [
  {name: 'Scanner', component: ScannerScreen},
];
