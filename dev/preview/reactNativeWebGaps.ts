import { BackHandler, TextInput } from 'react-native';

// The bottom sheet calls currentlyFocusedInput, which react-native-web has only under its former name.
Object.assign(TextInput.State, {
  currentlyFocusedInput: TextInput.State.currentlyFocusedField,
});

// react-native-web's BackHandler only logs an error. Here Escape stands in for Android's back button.
type BackListener = () => boolean | null | undefined;
const backListeners = new Set<BackListener>();

Object.assign(BackHandler, {
  addEventListener(_eventName: string, listener: BackListener) {
    backListeners.add(listener);
    return { remove: () => backListeners.delete(listener) };
  },
});

window.addEventListener('keydown', ({ key }) => {
  if (key === 'Escape') {
    // As on Android, the newest listener runs first, and one that returns true stops the rest.
    [...backListeners].findLast(listener => listener());
  }
});

// Focusing a field in a sheet that is still sliding in makes the browser scroll the sheet's clipped container.
window.addEventListener(
  'scroll',
  ({ target }) => {
    if (target instanceof Element && target.querySelector('[role=dialog]')) {
      target.scrollTop = 0;
    }
  },
  { capture: true },
);
