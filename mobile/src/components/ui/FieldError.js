import Text from './Text';

export default function FieldError({ message }) {
  if (!message) return null;
  return (
    <Text variant="supporting" tone="danger" role="alert" aria-live="polite">
      {message}
    </Text>
  );
}
