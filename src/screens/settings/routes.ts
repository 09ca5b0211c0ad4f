import type {StackRoute} from '../../navigation/types';
import {BusinessSettingsScreen} from './BusinessSettingsScreen';
import {FragrancesScreen} from './FragrancesScreen';
import {ReceiptSettingsScreen} from './ReceiptSettingsScreen';
import {RoundingScreen} from './RoundingScreen';
import {TemplateFormScreen} from './templates/TemplateFormScreen';
import {TemplateListScreen} from './templates/TemplateListScreen';

export const settingsRoutes: StackRoute[] = [
  {
    name: 'BusinessSettings',
    component: BusinessSettingsScreen,
    ownerOnly: true,
  },
  {name: 'Fragrances', component: FragrancesScreen, ownerOnly: true},
  {name: 'ReceiptSettings', component: ReceiptSettingsScreen, ownerOnly: true},
  {name: 'Rounding', component: RoundingScreen, ownerOnly: true},
  {name: 'TemplateForm', component: TemplateFormScreen, ownerOnly: true},
  {name: 'TemplateList', component: TemplateListScreen, ownerOnly: true},
];
