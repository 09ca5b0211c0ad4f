import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useTheme} from '../../context/ThemeContext';
import type {Tone} from '../../theme';
import {Button} from '../controls/Button';
import type {IconName} from '../display/Icon';
import {IconTile} from '../display/IconTile';
import {Text} from '../display/Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: {label: string; onPress: () => unknown};
  /** Further buttons under the action. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  message,
  tone,
  action,
  children,
}: EmptyStateProps) {
  const {tw} = useTheme();
  return (
    <View
      style={tw`w-full max-w-96 grow items-center justify-center gap-4 self-center px-4 py-6`}>
      <IconTile icon={icon} tone={tone} size={84} round />
      <View style={tw`gap-1 self-stretch`}>
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        {message ? (
          <Text variant="detail" color="secondaryText" align="center">
            {message}
          </Text>
        ) : null}
      </View>
      {(action || children) && (
        <View style={tw`gap-2 self-stretch`}>
          {action && (
            <Button
              variant="secondary"
              title={action.label}
              onPress={action.onPress}
            />
          )}
          {children}
        </View>
      )}
    </View>
  );
}
