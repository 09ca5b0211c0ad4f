import type {OrderStatus} from '@kilau/domain';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components';
import {useTheme} from '../../../context';
import type {AdvanceStatus} from '../status/advanceStatuses';

const COOLDOWN_MS = 700;

interface AdvanceButtonProps {
  status: OrderStatus;
  nextStatus: AdvanceStatus;
  onPress: () => void;
}

/** A status cannot be undone, so a double tap must not advance the order twice. */
export function AdvanceButton({
  status,
  nextStatus,
  onPress,
}: AdvanceButtonProps) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const [settledStatus, setSettledStatus] = useState(status);
  const isCoolingDown = settledStatus !== status;

  useEffect(() => {
    if (!isCoolingDown) {
      return;
    }
    const timer = setTimeout(() => setSettledStatus(status), COOLDOWN_MS);
    return () => clearTimeout(timer);
  }, [isCoolingDown, status]);

  return (
    <Button
      title={
        isCoolingDown
          ? t(`common.status.${status}`)
          : t(`orders.advance.${nextStatus}`)
      }
      icon={isCoolingDown ? 'check' : undefined}
      disabled={isCoolingDown}
      onPress={onPress}
      style={tw`flex-1`}
    />
  );
}
