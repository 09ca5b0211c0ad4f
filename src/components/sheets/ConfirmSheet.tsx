import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useTheme} from '../../context/ThemeContext';
import type {Tone} from '../../theme';
import {Button} from '../controls/Button';
import type {IconName} from '../display/Icon';
import {IconTile} from '../display/IconTile';
import {Text} from '../display/Text';
import {TONE_ICONS} from '../feedback/Banner';
import {BottomSheet, type SheetProps} from './BottomSheet';

interface ConfirmSheetProps extends SheetProps {
  title: string;
  message?: string;
  icon?: IconName;
  /** `danger` also makes the confirm button red. */
  tone?: Tone;
  confirmLabel: string;
  /** Does not close the sheet, so that the caller can show a failure in it. */
  onConfirm: () => unknown;
  secondaryAction?: {label: string; onPress: () => unknown};
  cancelLabel?: string;
  /** Called after the closing animation. */
  onClosed?: () => void;
  /** Fields or details between the message and the buttons. */
  children?: ReactNode;
}

export function ConfirmSheet({
  title,
  message,
  tone = 'primary',
  icon = TONE_ICONS[tone],
  confirmLabel,
  onConfirm,
  secondaryAction,
  cancelLabel,
  children,
  ...sheetProps
}: ConfirmSheetProps) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  return (
    <BottomSheet
      {...sheetProps}
      footer={
        <>
          <Button
            variant={tone === 'danger' ? 'danger' : 'primary'}
            title={confirmLabel}
            onPress={onConfirm}
          />
          {secondaryAction && (
            <Button
              variant="secondary"
              title={secondaryAction.label}
              onPress={secondaryAction.onPress}
            />
          )}
          <Button
            variant="plain"
            title={cancelLabel ?? t('common.cancel')}
            onPress={sheetProps.onClose}
          />
        </>
      }>
      <View style={tw`items-center`}>
        <IconTile icon={icon} tone={tone} size={56} round />
      </View>
      <View style={tw`gap-1 pb-1`}>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        {message ? (
          <Text variant="detail" color="secondaryText" align="center">
            {message}
          </Text>
        ) : null}
      </View>
      {children}
    </BottomSheet>
  );
}
