import { t } from '../../i18n';
import Row from '../Row';
import RowGroup from '../RowGroup';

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
