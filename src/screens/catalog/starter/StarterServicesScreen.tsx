import {parseRupiah} from '@kilau/domain';
import {useFieldArray, useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  EmptyState,
  Footnote,
  ListGroup,
  Screen,
  ServerFormScreen,
  useServerForm,
} from '../../../components';
import {useFormat} from '../../../context';
import type {ScreenProps} from '../../../navigation/types';
import {
  selectBusiness,
  selectServices,
} from '../../../store/business/selectors';
import {useAppSelector} from '../../../store/hooks';
import {useServiceActions} from '../useServiceActions';
import {StarterRow} from './StarterRow';
import {getStarterServices, type StarterValues} from './starterServices';

export function StarterServicesScreen({
  navigation,
}: ScreenProps<'StarterServices'>) {
  const {t} = useTranslation();
  const format = useFormat();
  const {createServices} = useServiceActions();
  const {language} = useAppSelector(selectBusiness);
  const services = useAppSelector(selectServices);

  const form = useForm<StarterValues>({
    mode: 'onTouched',
    defaultValues: {
      rows: getStarterServices(language, services).map(service => ({
        service,
        isSelected: services.length === 0,
        price: format.number(service.price),
      })),
    },
  });
  const {fields} = useFieldArray({control: form.control, name: 'rows'});
  const selectedCount = useWatch({control: form.control, name: 'rows'}).filter(
    row => row.isSelected,
  ).length;
  const serverForm = useServerForm(form, ({rows}) =>
    createServices(
      rows
        .filter(row => row.isSelected)
        .map(row => ({...row.service, price: parseRupiah(row.price) ?? 0})),
    ),
  );

  if (fields.length === 0) {
    return (
      <Screen title={t('catalog.starter.title')}>
        <EmptyState
          icon="check"
          tone="success"
          title={t('catalog.starter.allAdded')}
          action={{
            label: t('catalog.add'),
            onPress: () => navigation.replace('ServiceForm'),
          }}
        />
      </Screen>
    );
  }
  return (
    <ServerFormScreen
      title={t('catalog.starter.title')}
      serverForm={serverForm}
      saveLabel={
        selectedCount === 0
          ? t('catalog.starter.selectSome')
          : t('catalog.starter.save', {count: selectedCount})
      }
      isSaveDisabled={selectedCount === 0}>
      <Footnote>{t('catalog.starter.intro')}</Footnote>
      <ListGroup>
        {fields.map((field, index) => (
          <StarterRow
            key={field.id}
            control={form.control}
            index={index}
            service={field.service}
          />
        ))}
      </ListGroup>
    </ServerFormScreen>
  );
}
