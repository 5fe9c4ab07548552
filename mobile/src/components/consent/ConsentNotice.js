import { RETENTION_MS } from '@family/common/limits';
import { DAY } from '@family/common/time';
import { useState } from 'react';
import { t } from '../../i18n';
import Button from '../ui/Button';
import Card from '../ui/Card';
import CheckRow from '../ui/CheckRow';
import Row from '../ui/Row';
import RowGroup from '../ui/RowGroup';
import Text from '../ui/Text';
import PrivacyPolicyLink from '../children/PrivacyPolicyLink';

const POINTS = {
  collected: 'location',
  seenBy: 'eye',
  carpools: 'car',
  kept: 'time',
  choices: 'options',
  card: 'card',
};

/** Its words are versioned: raise NOTICE_VERSION when their meaning changes. */
export default function ConsentNotice({ name, busy, onAgree }) {
  const [agreed, setAgreed] = useState(false);
  const [problem, setProblem] = useState(null);
  const values = { name, days: RETENTION_MS / DAY };

  function tick(isTicked) {
    setAgreed(isTicked);
    setProblem(null);
  }

  return (
    <>
      <Text>{t('notice.intro', values)}</Text>
      <RowGroup>
        {Object.entries(POINTS).map(([key, icon]) => (
          <Row
            key={key}
            icon={icon}
            title={t(`notice.${key}.title`)}
            subtitle={t(`notice.${key}.detail`, values)}
          />
        ))}
      </RowGroup>
      <PrivacyPolicyLink />
      <Card>
        <CheckRow
          label={t('notice.agree', values)}
          checked={agreed}
          error={problem}
          onChange={tick}
        />
        <Button
          label={t('notice.submit')}
          busy={busy}
          onPress={() => (agreed ? onAgree() : setProblem(t('notice.tickFirst')))}
        />
      </Card>
    </>
  );
}
