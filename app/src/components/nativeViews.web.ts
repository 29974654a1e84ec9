// A browser handles gestures and its keyboard by itself, so plain views do.
export { Fragment as KeyboardProvider } from 'react';
export {
  ScrollView as KeyboardAwareScrollView,
  View as GestureHandlerRootView,
  View as KeyboardAvoidingView,
  View as KeyboardStickyView,
} from 'react-native';
