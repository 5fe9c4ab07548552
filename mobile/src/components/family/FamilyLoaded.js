import { useFamily } from '../../context/FamilyContext';
import ErrorState from '../ui/ErrorState';
import LoadingState from '../ui/LoadingState';

/** Shows a spinner, or a failure with a retry, until the family has loaded, and then `children`. */
export default function FamilyLoaded({ compact, children }) {
  const { loaded, error, refreshFamily } = useFamily();
  if (loaded) return children;
  if (!error) return <LoadingState />;
  return <ErrorState compact={compact} error={error} onRetry={refreshFamily} />;
}
