import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useDevice } from '../../contexts/DeviceContext';

interface PhotoProps extends ViewProps {
  uri: string;
  /** Describes the photo to screen readers. Omit it where the text beside the photo does. */
  label?: string;
  /** Shown until the photo has loaded. */
  placeholderColor?: string;
}

/** A photo cropped to the box that `className` or `style` sizes. Children are drawn over it. */
export function Photo({
  uri,
  label,
  placeholderColor,
  className = '',
  children,
  ...props
}: PhotoProps): ReactElement {
  const { RemoteImage } = useDevice();
  return (
    <View className={`overflow-hidden bg-well ${className}`} {...props}>
      {placeholderColor ? (
        <View
          className="absolute inset-0 opacity-60"
          style={{ backgroundColor: placeholderColor }}
        />
      ) : null}
      <RemoteImage
        uri={uri}
        accessibilityLabel={label}
        resizeMode="cover"
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}
