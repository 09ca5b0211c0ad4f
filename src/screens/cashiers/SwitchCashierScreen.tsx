import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Avatar,
  Banner,
  Card,
  EmptyState,
  ListGroup,
  ListRow,
  Screen,
  Section,
} from '../../components';
import {selectOtherCashiers} from '../../store/cashiers/selectors';
import type {Cashier} from '../../store/cashiers/slice';
import {useAppSelector} from '../../store/hooks';
import {selectOptionalMember} from '../../store/session/selectors';
import {ActiveCashierCard} from './ActiveCashierCard';
import {AddCashierButton} from './AddCashierButton';
import {PinSheet} from './PinSheet';
import {ResetPinSheet} from './ResetPinSheet';

interface OpenSheet {
  name: 'pin' | 'reset';
  cashier: Cashier;
}

/** Also opens from Sign in, where nobody is active. */
export function SwitchCashierScreen() {
  const {t} = useTranslation();
  const member = useAppSelector(selectOptionalMember);
  const cashiers = useAppSelector(selectOtherCashiers);
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const [removalMessage, setRemovalMessage] = useState<string>();

  const closeSheet = () => setSheet(null);

  function handleRemoved(message: string) {
    setRemovalMessage(message);
    closeSheet();
  }

  return (
    <Screen
      title={t('cashiers.title')}
      footer={member && <AddCashierButton member={member} />}>
      {removalMessage && <Banner message={removalMessage} />}
      {member && <ActiveCashierCard member={member} />}
      {cashiers.length === 0 ? (
        <Card padded={false}>
          <EmptyState
            icon="account-switch-outline"
            title={t('cashiers.empty')}
            message={t('cashiers.emptyMessage')}
          />
        </Card>
      ) : (
        <Section title={t(member ? 'cashiers.others' : 'cashiers.choose')}>
          <ListGroup>
            {cashiers.map(cashier => (
              <ListRow
                key={cashier.userId}
                leading={<Avatar name={cashier.displayName} />}
                title={cashier.displayName}
                onPress={() => setSheet({name: 'pin', cashier})}
              />
            ))}
          </ListGroup>
        </Section>
      )}
      <PinSheet
        cashier={sheet?.name === 'pin' ? sheet.cashier : null}
        onClose={closeSheet}
        onForgotPin={() => setSheet(sheet && {...sheet, name: 'reset'})}
        onRemoved={handleRemoved}
      />
      <ResetPinSheet
        cashier={sheet?.name === 'reset' ? sheet.cashier : null}
        onClose={closeSheet}
        onRemoved={handleRemoved}
      />
    </Screen>
  );
}
