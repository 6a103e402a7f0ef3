import { TextInput } from 'react-native';

// BottomSheetTextInput calls this on blur, and react-native-web has only its older name.
Object.assign(TextInput.State, {
  currentlyFocusedInput: () => TextInput.State.currentlyFocusedField(),
});
