import { useFamily } from '../context/FamilyContext';
import ErrorState from './ErrorState';
import LoadingState from './LoadingState';

/** A spinner, or a failure with a retry, until the family has loaded. */
export default function FamilyPending({ compact }) {
  const { loaded, error, refreshFamily } = useFamily();
  if (loaded) return null;
  if (!error) return <LoadingState />;
  return <ErrorState compact={compact} error={error} onRetry={refreshFamily} />;
}
