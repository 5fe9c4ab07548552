import { KeyboardAvoidingView, StyleSheet } from 'react-native';

// Android draws edge to edge, so it needs the padding as much as iOS does.
export default function KeyboardFrame({ style, children }) {
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.frame, style]}>
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
});
