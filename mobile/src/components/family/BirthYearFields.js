import { needsBirthdayAnswer } from '@family/common/age';
import { useNow } from '../../hooks/useNow';
import { t } from '../../i18n';
import CheckRow from '../ui/CheckRow';
import Field from '../ui/Field';

/**
 * The birth year field of a form. In the year that a child turns 13, it also asks whether the
 * birthday has passed, if the form has a `hasTurned13` value.
 */
export default function BirthYearFields({ form }) {
  const now = useNow();
  return (
    <>
      <Field
        label={t('age.birthYear')}
        icon="calendar-outline"
        inputMode="numeric"
        maxLength={4}
        onSubmitEditing={form.submit}
        {...form.field('birthYear')}
      />
      {'hasTurned13' in form.values && needsBirthdayAnswer(Number(form.values.birthYear), now) && (
        <CheckRow label={t('age.hasTurned13')} {...form.check('hasTurned13')} />
      )}
    </>
  );
}
