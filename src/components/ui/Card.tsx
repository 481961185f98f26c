import { Children, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { createThemedStyles } from '../../theme/themedStyles';
import { RADII } from '../../theme/tokens';
import { Box } from './Box';

interface CardProps extends ViewProps {
  variant?: 'plain' | 'tinted';
}

/** A bordered surface with no padding of its own. */
export function Card({
  variant = 'plain',
  style,
  ...props
}: CardProps): ReactElement {
  const styles = useStyles();
  return <Box style={[styles.card, styles[variant], style]} {...props} />;
}

export function Divider(): ReactElement {
  return <Box style={useStyles().divider} />;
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

const useStyles = createThemedStyles(colors => ({
  card: {
    overflow: 'hidden',
    borderRadius: RADII.lg,
    borderWidth: 1,
    borderColor: colors.line,
  },
  plain: { backgroundColor: colors.card },
  tinted: { backgroundColor: colors.tint },
  divider: { height: 1, backgroundColor: colors.line },
}));
