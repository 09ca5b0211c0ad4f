import {useTheme} from '../../context/ThemeContext';
import {Touchable} from '../controls/Touchable';
import {Icon, type IconName} from '../display/Icon';
import {Text} from '../display/Text';
import {FieldFrame, type FieldFrameProps} from './FieldFrame';

interface FieldButtonProps extends FieldFrameProps {
  label: string;
  value: string;
  icon?: IconName;
  onPress: () => void;
}

/** Looks like an input and opens a sheet. */
export function FieldButton({
  value,
  icon,
  onPress,
  ...frameProps
}: FieldButtonProps) {
  const {tw} = useTheme();
  return (
    <FieldFrame {...frameProps}>
      <Touchable
        aria-label={`${frameProps.label}: ${value}`}
        onPress={onPress}
        style={tw.style(
          'min-h-12.5 flex-row items-center gap-2 rounded-input border-2 px-3',
          frameProps.error
            ? 'border-dangerText bg-card'
            : 'border-transparent bg-input',
        )}>
        {icon && <Icon name={icon} size={20} color="secondaryText" />}
        <Text numberOfLines={1} style={tw`flex-1`}>
          {value}
        </Text>
        {!icon && <Icon name="menu-down" />}
      </Touchable>
    </FieldFrame>
  );
}
