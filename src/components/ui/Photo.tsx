import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useDevice } from '../../contexts/DeviceContext';
import { useAppSelector } from '../../store/hooks';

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
  className = '',
  children,
  ...props
}: PhotoProps): ReactElement {
  const { RemoteImage } = useDevice();
  const [failedUri, setFailedUri] = useState<string>();
  return (
    <View className={`overflow-hidden bg-well ${className}`} {...props}>
      {placeholderColor ? (
        <View
          className="absolute inset-0 opacity-60"
          style={{ backgroundColor: placeholderColor }}
        />
      ) : null}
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
    </View>
  );
}
