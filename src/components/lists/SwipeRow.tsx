import {useEffect, useRef, useState, type ReactNode} from 'react';
import {View} from 'react-native';
import {SwipeRow as LibrarySwipeRow} from 'react-native-swipe-list-view';
import {useTheme} from '../../context/ThemeContext';
import type {Tone} from '../../theme';
import {Touchable} from '../controls/Touchable';
import {Icon, type IconName} from '../display/Icon';
import {Text} from '../display/Text';

const ACTION_WIDTH = 88;
const CARD_GAP = 8;

declare module 'react-native-swipe-list-view' {
  // The library's declaration omits `children`.
  interface IPropsSwipeRow<T> {
    item: T;
    children: ReactNode;
  }
}

export interface SwipeAction {
  label: string;
  icon: IconName;
  tone: Tone;
  onPress: () => void;
}

interface SwipeRowProps {
  /** Identifies the record. The row closes when a list recycles it for another. */
  itemKey: string;
  actions: SwipeAction[];
  /** `card` draws separate rounded actions; `row` fills a `ListGroupItem`. */
  variant?: 'card' | 'row';
  children: ReactNode;
}

export function SwipeRow({
  itemKey,
  actions,
  variant = 'card',
  children,
}: SwipeRowProps) {
  const {tw} = useTheme();
  const row = useRef<LibrarySwipeRow<unknown>>(null);
  // Actions mount only during a swipe, so screen readers skip covered buttons.
  const [swipedKey, setSwipedKey] = useState<string | null>(null);
  const gap = variant === 'card' ? CARD_GAP : 0;
  const openOffset = -actions.length * (ACTION_WIDTH + gap);

  useEffect(() => {
    if (swipedKey !== null && (swipedKey !== itemKey || actions.length === 0)) {
      row.current?.closeRowWithoutAnimation();
      setSwipedKey(null);
    }
  }, [actions.length, itemKey, swipedKey]);

  function handleActionPress(action: SwipeAction) {
    row.current?.closeRow();
    setSwipedKey(null);
    action.onPress();
  }

  return (
    <LibrarySwipeRow
      ref={row}
      disableRightSwipe
      disableLeftSwipe={actions.length === 0}
      disableHiddenLayoutCalculation
      closeOnRowPress={false}
      directionalDistanceChangeThreshold={12}
      rightOpenValue={openOffset}
      stopRightSwipe={openOffset - 24}
      swipeGestureBegan={() => setSwipedKey(itemKey)}
      onRowDidClose={() => setSwipedKey(null)}>
      <View style={tw.style('flex-1 flex-row justify-end', {gap})}>
        {swipedKey === itemKey &&
          actions.map(action => (
            <Touchable
              key={action.label}
              onPress={() => handleActionPress(action)}
              style={tw.style(
                'items-center justify-center gap-1 px-1',
                action.tone === 'primary'
                  ? 'bg-primary'
                  : `bg-${action.tone}Fill`,
                variant === 'card' && 'rounded-card',
                {width: ACTION_WIDTH},
              )}>
              <Icon name={action.icon} color="onFill" />
              <Text variant="small" weight="bold" color="onFill" align="center">
                {action.label}
              </Text>
            </Touchable>
          ))}
      </View>
      <View>{children}</View>
    </LibrarySwipeRow>
  );
}
