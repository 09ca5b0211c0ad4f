import {
  parseQuantity,
  parseRupiah,
  type Branch,
  type Service,
  type ServiceIconName,
  type Unit,
} from '@kilau/domain';
import type {Formatter} from '../../../utils/formatter';
import type {NewService} from '../useServiceActions';

export interface ServiceValues {
  name: string;
  unit: Unit;
  price: string;
  minimumQuantity: string;
  isExpress: boolean;
  estimatedDays: string;
  turnaroundHours: string;
  iconName: ServiceIconName;
  active: boolean;
  /** An empty price means the usual one. */
  branchPrices: {branchId: string; branchName: string; price: string}[];
}

/** `service` is `undefined` for a new one. */
export function toServiceValues(
  service: Service | undefined,
  branches: readonly Branch[],
  format: Formatter,
): ServiceValues {
  const toText = (value: number | null | undefined) =>
    typeof value === 'number' ? format.number(value) : '';
  const findPrice = (branch: Branch) =>
    service?.branchPrices.find(entry => entry.branchId === branch.id)?.price;

  return {
    name: service?.name ?? '',
    unit: service?.unit ?? 'kg',
    price: toText(service?.price),
    minimumQuantity: toText(service?.minimumQuantity),
    isExpress: Boolean(service?.turnaroundHours),
    estimatedDays: toText(service?.estimatedDays ?? 2),
    turnaroundHours: toText(service?.turnaroundHours ?? 6),
    iconName: service?.iconName ?? 'washing-machine',
    active: service?.active ?? true,
    branchPrices: branches
      .filter(branch => branch.active || findPrice(branch) !== undefined)
      .map(branch => ({
        branchId: branch.id,
        branchName: branch.name,
        price: toText(findPrice(branch)),
      })),
  };
}

/** Expects validated values. Fields that the form hides are ignored. */
export function toNewService(values: ServiceValues): NewService {
  const {name, unit, iconName, active, isExpress} = values;
  return {
    name,
    unit,
    iconName,
    active,
    price: parseRupiah(values.price) ?? 0,
    minimumQuantity:
      unit === 'kg' ? parseQuantity(values.minimumQuantity) : null,
    estimatedDays: isExpress ? 0 : (parseQuantity(values.estimatedDays) ?? 0),
    turnaroundHours: isExpress ? parseQuantity(values.turnaroundHours) : null,
    branchPrices: values.branchPrices.flatMap(({branchId, price: text}) => {
      const price = parseRupiah(text);
      return price === null ? [] : [{branchId, price}];
    }),
  };
}
