// A browser keeps the focused field clear of the keyboard by itself.
export { View as KeyboardLift, ScrollView as KeyboardScroll } from 'react-native';
