import { useAction } from '../../hooks/useAction';
import { useNow } from '../../hooks/useNow';
import { t } from '../../i18n';
import Button from '../ui/Button';
import Card from '../ui/Card';
import ErrorBanner from '../ui/ErrorBanner';
import Screen from '../ui/Screen';
import Text from '../ui/Text';

export default function YearStep({ name, onAnswer, onStartOver }) {
  const thisYear = new Date(useNow()).getFullYear();
  const answer = useAction(onAnswer, { inline: true });
  return (
    <Screen title={t('schedule.title')} subtitle={name}>
      <Card>
        <Text variant="heading">{t('schedule.yearHeading')}</Text>
        <Text variant="supporting">{t('schedule.yearHint')}</Text>
        {[thisYear - 1, thisYear, thisYear + 1].map((year) => (
          <Button
            key={year}
            variant="plain"
            label={`${year}`}
            disabled={answer.busy}
            onPress={() => answer.run({ year })}
          />
        ))}
        <ErrorBanner error={answer.error} />
      </Card>
      <Button label={t('schedule.startOver')} variant="link" onPress={onStartOver} />
    </Screen>
  );
}
