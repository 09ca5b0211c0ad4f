import {normalizeSearchText, type Language, type Service} from '@kilau/domain';
import {i18n} from '../../../i18n';

const STARTER_SERVICES = [
  {
    key: 'washAndIron',
    unit: 'kg',
    price: 8_000,
    estimatedDays: 2,
    iconName: 'washing-machine',
  },
  {
    key: 'washAndFold',
    unit: 'kg',
    price: 6_000,
    estimatedDays: 2,
    iconName: 'tumble-dryer',
  },
  {
    key: 'ironing',
    unit: 'kg',
    price: 5_000,
    estimatedDays: 1,
    iconName: 'iron-outline',
  },
  {
    key: 'express',
    unit: 'kg',
    price: 14_000,
    estimatedDays: 0,
    turnaroundHours: 6,
    iconName: 'lightning-bolt-outline',
  },
  {
    key: 'bedCover',
    unit: 'item',
    price: 25_000,
    estimatedDays: 2,
    iconName: 'bed-outline',
  },
  {
    key: 'shoes',
    unit: 'item',
    price: 35_000,
    estimatedDays: 4,
    iconName: 'shoe-sneaker',
  },
  {
    key: 'suit',
    unit: 'item',
    price: 45_000,
    estimatedDays: 3,
    iconName: 'hanger',
  },
  {key: 'carpet', unit: 'm2', price: 15_000, estimatedDays: 5, iconName: 'rug'},
] as const;

export type StarterService = Pick<
  Service,
  'name' | 'unit' | 'price' | 'estimatedDays' | 'turnaroundHours' | 'iconName'
>;

export interface StarterValues {
  rows: {service: StarterService; isSelected: boolean; price: string}[];
}

/** Names are in the business's `language`, since they appear on receipts. */
export function getStarterServices(
  language: Language,
  existingServices: Service[],
): StarterService[] {
  const t = i18n.getFixedT(language);
  const existingNames = new Set(
    existingServices.map(service => normalizeSearchText(service.name)),
  );
  return STARTER_SERVICES.map(({key, ...fields}) => ({
    name: t(`catalog.starter.name.${key}`),
    turnaroundHours: null,
    ...fields,
  })).filter(service => !existingNames.has(normalizeSearchText(service.name)));
}
