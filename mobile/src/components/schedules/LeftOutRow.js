import { t } from '../../i18n';
import Row from '../ui/Row';
import RowGroup from '../ui/RowGroup';

export default function LeftOutRow({ source, row, title, reason, isFailure }) {
  return (
    <RowGroup>
      <Row
        stripe={isFailure ? 'warning' : 'faint'}
        title={`${t(`schedule.position.${source}`, { row })} · ${title}`}
        subtitle={reason}
      />
    </RowGroup>
  );
}
