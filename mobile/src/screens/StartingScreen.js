import Button from '../components/ui/Button';
import ErrorState from '../components/ui/ErrorState';
import LoadingState from '../components/ui/LoadingState';
import Wash from '../components/ui/Wash';
import { useSession } from '../context/SessionContext';
import { useAction } from '../hooks/useAction';
import { t } from '../i18n';

/** Shown until the app knows who holds the phone. */
export default function StartingScreen() {
  const { error, identify, endSession } = useSession();
  const startOver = useAction(endSession);
  if (!error) {
    return (
      <Wash>
        <LoadingState />
      </Wash>
    );
  }
  return (
    <Wash>
      <ErrorState error={error} onRetry={identify} />
      <Button variant="link" label={t('common.signOut')} onPress={startOver.run} />
    </Wash>
  );
}
