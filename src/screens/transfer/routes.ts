import type {StackRoute} from '../../navigation/types';
import {DataTransferScreen} from './DataTransferScreen';
import {ExportScreen} from './export/ExportScreen';
import {ImportScreen} from './import/ImportScreen';

export const transferRoutes: StackRoute[] = [
  {name: 'DataTransfer', component: DataTransferScreen, ownerOnly: true},
  {name: 'Import', component: ImportScreen, ownerOnly: true},
  {name: 'Export', component: ExportScreen, ownerOnly: true},
];
