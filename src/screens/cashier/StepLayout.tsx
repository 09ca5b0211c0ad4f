import {getShortOrderNumber} from '@kilau/domain';
import type {ComponentProps, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Banner, IconButton, Screen} from '../../components';
import {useTheme} from '../../context';
import {CASHIER_STEPS} from '../../store/draft/orderDraft';
import {useCashier} from './CashierContext';
import {useDraftCustomerName} from './useDraftCustomerName';

interface StepLayoutProps extends Pick<
  ComponentProps<typeof Screen>,
  'footer' | 'scrollable' | 'wide' | 'children'
> {
  action?: ReactNode;
}

export function StepLayout({action, ...screenProps}: StepLayoutProps) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const {step, hasLines, correctedOrder, isDraftStored, setSheet} =
    useCashier();

  const customerName = useDraftCustomerName();
  // A correction takes no payment: the money already paid carries over.
  const steps = correctedOrder ? CASHIER_STEPS.slice(0, -1) : CASHIER_STEPS;
  const stepIndex = steps.indexOf(step);

  function getTitle() {
    if (correctedOrder) {
      return t('cashier.correctionTitle', {
        number: getShortOrderNumber(correctedOrder.orderNumber),
        name: customerName,
      });
    }
    return step === 'customer' ? t('cashier.title') : customerName;
  }

  return (
    <Screen
      {...screenProps}
      title={getTitle()}
      subtitle={t('cashier.stepCaption', {
        stepNumber: stepIndex + 1,
        stepCount: steps.length,
        step: t(`cashier.step.${step}`),
      })}
      actions={
        <>
          {action}
          {hasLines && !correctedOrder && (
            <IconButton
              icon="trash-can-outline"
              label={t('cashier.draft.discard')}
              onPress={() => setSheet({kind: 'discardDraft'})}
            />
          )}
        </>
      }
      headerContent={
        <View aria-hidden style={tw`flex-row gap-1.5`}>
          {steps.map((name, index) => (
            <View
              key={name}
              style={tw.style(
                'h-1 flex-1 rounded-full',
                index <= stepIndex ? 'bg-primary' : 'bg-border',
              )}
            />
          ))}
        </View>
      }
      banner={
        !isDraftStored && (
          <Banner fullWidth message={t('cashier.draft.notStored')} />
        )
      }
    />
  );
}
