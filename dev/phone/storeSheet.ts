import { Alert } from 'react-native';
import type { ShowStoreSheet } from '../device/localBilling';

export const showStoreSheet: ShowStoreSheet = ({ title, message, choices }) =>
  new Promise(resolve =>
    Alert.alert(
      title,
      message,
      choices.map(choice => ({ text: choice, onPress: () => resolve(choice) })),
      { cancelable: true, onDismiss: () => resolve(undefined) },
    ),
  );
