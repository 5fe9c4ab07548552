import { View } from 'react-native';
import { t } from '../../i18n';
import Row from '../ui/Row';
import RowGroup from '../ui/RowGroup';

const STEPS = {
  created: 'document-text-outline',
  authorized: 'card-outline',
  voided: 'arrow-undo-outline',
  verified: 'shield-checkmark-outline',
};
const STATES = Object.keys(STEPS);

/** The four states of a card check. The next one spins only while it needs nothing of the guardian. */
export default function ConsentSteps({ state, isWorking }) {
  const reached = STATES.indexOf(state);
  const summary = t('consent.progress', { step: reached + 1, title: t(`consent.steps.${state}`) });
  return (
    <View role="status" aria-live="polite" aria-label={summary} testID={`consent-${state}`}>
      <RowGroup>
        {STATES.map((step, index) => (
          <Row
            key={step}
            icon={index <= reached ? 'checkmark' : STEPS[step]}
            tone={index <= reached ? 'success' : 'faint'}
            title={t(`consent.${index <= reached ? 'steps' : 'stepsToCome'}.${step}`)}
            busy={isWorking && index === reached + 1}
          />
        ))}
      </RowGroup>
    </View>
  );
}
