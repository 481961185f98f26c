import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import { useDevice } from '../../contexts/DeviceContext';
import { useAppSelector } from '../../store/hooks';
import { addOpacity, createThemedStyles } from '../../theme/themedStyles';
import { Box } from './Box';

const PLACEHOLDER_OPACITY = 0.6;

interface PhotoProps extends ViewProps {
  uri: string;
  /** Describes the photo to screen readers. Omit it where the text beside the photo does. */
  label?: string;
  /** Shown until the photo has loaded. */
  placeholderColor?: string;
}

function ConnectListener({ onConnect }: { onConnect: () => void }): null {
  const connectionCount = useAppSelector(
    state => state.connection.connectionCount,
  );
  const [countAtMount] = useState(connectionCount);
  useEffect(() => {
    if (connectionCount !== countAtMount) {
      onConnect();
    }
  }, [connectionCount, countAtMount, onConnect]);
  return null;
}

/** A photo cropped to the box that `className` or `style` sizes. Children are drawn over it. It retries a failed load on reconnecting. */
export function Photo({
  uri,
  label,
  placeholderColor,
  style,
  children,
  ...props
}: PhotoProps): ReactElement {
  const { RemoteImage } = useDevice();
  const [failedUri, setFailedUri] = useState<string>();
  const styles = useStyles();
  const placeholderStyle = placeholderColor && {
    backgroundColor: addOpacity(placeholderColor, PLACEHOLDER_OPACITY),
  };
  return (
    <Box style={[styles.frame, placeholderStyle, style]} {...props}>
      {uri === failedUri ? (
        <ConnectListener onConnect={() => setFailedUri(undefined)} />
      ) : (
        <RemoteImage
          uri={uri}
          accessibilityLabel={label}
          resizeMode="cover"
          style={StyleSheet.absoluteFill}
          onError={() => setFailedUri(uri)}
        />
      )}
      {children}
    </Box>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: { overflow: 'hidden', backgroundColor: colors.well },
}));
