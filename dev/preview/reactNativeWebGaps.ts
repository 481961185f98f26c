import { TextInput } from 'react-native';

// The bottom sheet calls currentlyFocusedInput, which react-native-web has only under its former name.
Object.assign(TextInput.State, {
  currentlyFocusedInput: TextInput.State.currentlyFocusedField,
});
