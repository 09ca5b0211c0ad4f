import type {ReactNode} from 'react';
import {Pressable, View, type PressableProps} from 'react-native';
import {useTheme} from '../../context/ThemeContext';
import type {ColorName, Tone} from '../../theme';
import {Icon, type IconName} from '../display/Icon';
import {IconTile} from '../display/IconTile';
import {Text} from '../display/Text';

interface ListRowProps extends Pick<
  PressableProps,
  'onPress' | 'onLongPress' | 'disabled' | 'accessibilityLabel'
> {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon tile, for example with an `Avatar`. */
  leading?: ReactNode;
  /** Replaces the chevron. `null` shows nothing. */
  trailing?: ReactNode;
  /** Makes the row a radio button. */
  checked?: boolean;
  /** Further lines under the subtitle. */
  children?: ReactNode;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  checked,
  children,
  ...pressProps
}: ListRowProps) {
  const {tw} = useTheme();
  const rowStyle = tw`min-h-14 flex-row items-center gap-3 bg-card px-4 py-3`;
  const isRadio = checked !== undefined;
  const indicator = isRadio ? (
    <Icon
      name={checked ? 'check-circle' : 'circle-outline'}
      color={checked ? 'primaryText' : 'secondaryText'}
    />
  ) : (
    pressProps.onPress && <Icon name="chevron-right" color="secondaryText" />
  );
  const content = (
    <>
      {leading ?? (icon && <IconTile icon={icon} tone={tone} />)}
      <View style={tw`flex-1`}>
        <Text variant="subtitle" color={titleColor} numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="secondaryText" numberOfLines={3}>
            {subtitle}
          </Text>
        ) : null}
        {children}
      </View>
      {trailing === undefined ? indicator : trailing}
    </>
  );

  if (!pressProps.onPress) {
    return <View style={rowStyle}>{content}</View>;
  }
  return (
    <Pressable
      {...pressProps}
      role={isRadio ? 'radio' : 'button'}
      aria-checked={checked}
      style={({pressed}) => [
        rowStyle,
        pressed && tw`bg-input`,
        pressProps.disabled && tw`opacity-50`,
      ]}>
      {content}
    </Pressable>
  );
}
