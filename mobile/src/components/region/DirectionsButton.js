import { useAction } from '../../hooks/useAction';
import { t } from '../../i18n';
import { openDirections } from '../../utils/directions';
import Button from '../ui/Button';

/** Opens the phone's maps app at the point `to`. `name` tells a screen reader where that is. */
export default function DirectionsButton({ to, name, ...button }) {
  const { run } = useAction(() =>
    openDirections(to).catch((cause) => {
      throw new Error(t('directions.noApp'), { cause });
    }),
  );
  return (
    <Button
      variant="plain"
      icon="navigate-outline"
      label={t('directions.label')}
      accessibilityLabel={name ? t('directions.to', { name }) : undefined}
      onPress={run}
      {...button}
    />
  );
}
