import { Appearance, TextInput } from 'react-native';

// BottomSheetTextInput calls this on blur, and react-native-web has only its older name.
Object.assign(TextInput.State, {
  currentlyFocusedInput: () => TextInput.State.currentlyFocusedField(),
});

// react-native-web lacks this, and has no native views for it to restyle.
Object.assign(Appearance, { setColorScheme: () => {} });
