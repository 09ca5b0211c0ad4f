import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  Avatar,
  Screen,
  Text,
  useAnnouncement,
  useToast,
} from '../../components';
import {useTheme} from '../../context';
import type {ScreenProps} from '../../navigation/types';
import {isPinTooSimple, PIN_LENGTH} from '../../store/cashiers/pin';
import {selectHasPin} from '../../store/cashiers/selectors';
import {savePin, verifyPin} from '../../store/cashiers/thunks';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectCurrentMember, selectUser} from '../../store/session/selectors';
import {PinPad} from './PinPad';
import {usePinFailureMessage} from './usePinFailureMessage';

type Step = 'current' | 'new' | 'confirm';

export function SetPinScreen({navigation}: ScreenProps<'SetPin'>) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const showToast = useToast();
  const getFailureMessage = usePinFailureMessage();
  const dispatch = useAppDispatch();
  const userId = useAppSelector(state => selectUser(state)?.id ?? '');
  const {displayName} = useAppSelector(selectCurrentMember);
  const [isChange] = useState(useAppSelector(selectHasPin));
  const [step, setStep] = useState<Step>(isChange ? 'current' : 'new');
  const [newPin, setNewPin] = useState('');
  const prompt = t(`cashiers.step.${step}`, {digitCount: PIN_LENGTH});
  useAnnouncement(prompt);

  async function handleCurrentPin(pin: string) {
    const result = await dispatch(verifyPin(userId, pin));
    const message = getFailureMessage(result, displayName);
    if (message === undefined) {
      setStep('new');
    } else if (result.outcome === 'lockedOut') {
      // Signing out has already closed this screen.
      showToast(message, 'danger');
    }
    return message;
  }

  async function handleNewPin(pin: string) {
    if (isPinTooSimple(pin)) {
      return t('cashiers.tooSimple');
    }
    setNewPin(pin);
    setStep('confirm');
  }

  async function handleConfirmation(pin: string) {
    if (pin !== newPin) {
      setStep('new');
      return t('cashiers.mismatch');
    }
    await dispatch(savePin(pin));
    showToast(t('cashiers.pinSaved'));
    navigation.goBack();
  }

  const handlers = {
    current: handleCurrentPin,
    new: handleNewPin,
    confirm: handleConfirmation,
  };

  return (
    <Screen
      title={t(isChange ? 'cashiers.changePin' : 'cashiers.setPin')}
      subtitle={displayName}
      surface="card">
      <PinPad onComplete={handlers[step]}>
        <View aria-live="polite" style={tw`items-center gap-2 pb-3`}>
          <Avatar name={displayName} size={64} />
          <Text
            role="heading"

            variant="heading"
            align="center">
            {prompt}
          </Text>
          <Text variant="detail" color="secondaryText" align="center">
            {t(
              step === 'current' ? 'cashiers.forgotOwnPin' : 'cashiers.pinHint',
            )}
          </Text>
        </View>
      </PinPad>
    </Screen>
  );
}
