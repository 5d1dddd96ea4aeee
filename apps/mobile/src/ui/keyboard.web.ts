// In a browser the whole app is shortened to clear the keyboard, so plain views will do.
export { ScrollView as KeyboardAwareScrollView, View as KeyboardStickyView } from 'react-native';
