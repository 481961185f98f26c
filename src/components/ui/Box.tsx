import type { ReactElement, Ref } from 'react';
import { View, type ViewProps } from 'react-native';

/** A `View` that goes through NativeWind only if it has a `className`. NativeWind resolves styles anew for each instance. */
export function Box(props: ViewProps & { ref?: Ref<View> }): ReactElement {
  return <View {...props} cssInterop={props.className !== undefined} />;
}
