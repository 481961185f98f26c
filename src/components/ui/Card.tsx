import { Children, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

interface CardProps extends ViewProps {
  variant?: 'plain' | 'tinted';
}

/** A bordered surface with no padding of its own. */
export function Card({
  variant = 'plain',
  className = '',
  ...props
}: CardProps): ReactElement {
  return (
    <View
      className={`overflow-hidden rounded-lg border border-line ${variant === 'tinted' ? 'bg-tint' : 'bg-card'} ${className}`}
      {...props}
    />
  );
}

export function Divider(): ReactElement {
  return <View className="h-px bg-line" />;
}

/** A card of rows with a hairline between each two. The card clips the hairline above the first row. */
export function ListGroup({ children, ...props }: CardProps): ReactElement {
  return (
    <Card {...props}>
      <View className="-mt-px">
        {Children.map(children, row =>
          row ? <View className="border-t border-line">{row}</View> : null,
        )}
      </View>
    </Card>
  );
}

interface ListGroupItemProps extends ViewProps {
  isFirst: boolean;
  isLast: boolean;
}

/** One row of a `ListGroup`, for a virtualized list that can't wrap its rows in one card. */
export function ListGroupItem({
  isFirst,
  isLast,
  ...props
}: ListGroupItemProps): ReactElement {
  return (
    <View
      className={`overflow-hidden border-x border-t border-line bg-card ${isFirst ? 'rounded-t-lg' : ''} ${isLast ? 'rounded-b-lg border-b' : ''}`}
      {...props}
    />
  );
}
