import {Children, isValidElement, type ReactNode} from 'react';
import {View} from 'react-native';
import {useTheme} from '../../context/ThemeContext';

interface ListGroupItemProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row's part of a card, so that a virtualized list looks like a `ListGroup`. */
export function ListGroupItem({isFirst, isLast, children}: ListGroupItemProps) {
  const {tw} = useTheme();
  return (
    <View
      style={tw.style(
        'overflow-hidden border-b border-l border-r border-border bg-card',
        isFirst && 'rounded-t-card border-t',
        isLast && 'rounded-b-card',
      )}>
      {children}
    </View>
  );
}

/** A card with a divider between each two children. */
export function ListGroup({children}: {children: ReactNode}) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {rows.map((row, index) => (
        <ListGroupItem
          key={row.key}
          isFirst={index === 0}
          isLast={index === rows.length - 1}>
          {row}
        </ListGroupItem>
      ))}
    </View>
  );
}
