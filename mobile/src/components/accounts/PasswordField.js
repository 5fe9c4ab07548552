import Field from '../ui/Field';

/** `isNew` has a password manager suggest a password instead of filling in the saved one. */
export default function PasswordField({ isNew, ...props }) {
  return (
    <Field
      secureTextEntry
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      {...props}
    />
  );
}
