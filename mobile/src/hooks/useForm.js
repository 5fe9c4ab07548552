import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useFeedback } from '../context/FeedbackContext';
import { t } from '../i18n';
import { useAction } from './useAction';

/**
 * A form whose rules are a zod `schema`. `prepare` turns what was typed into the schema's input.
 * A problem that names a field lands in `errors`, and any other in `error`.
 *
 * A save must not undo another guardian's edit. So a field follows `initial` until it is edited,
 * and `onSubmit(input, typed, changes)` gets the edited part of the input as `changes`.
 */
export function useForm({ schema, initial, onSubmit, prepare = (typed) => typed, guard = true }) {
  const navigation = useNavigation();
  const { confirm } = useFeedback();
  const [saved, setSaved] = useState({});
  const [edits, setEdits] = useState({});
  const [errors, setErrors] = useState({});
  const submitting = useRef(false);
  const values = { ...initial, ...saved, ...edits };
  const dirty = JSON.stringify(values) !== JSON.stringify({ ...initial, ...saved });

  usePreventRemove(guard && dirty, async ({ data }) => {
    if (submitting.current || (await confirm(discardQuestion()))) navigation.dispatch(data.action);
  });

  function showProblems(problems) {
    const placed = problems.filter(({ field }) => field in values);
    // The list is reversed, so that each field keeps its first problem.
    setErrors(Object.fromEntries(placed.reverse().map(({ field, message }) => [field, message])));
    const unplaced = problems.find(({ field }) => !(field in values));
    if (unplaced) throw unplaced;
  }

  const { run, busy, error } = useAction(
    async () => {
      const { data, error: invalid } = schema.safeParse(prepare(values));
      showProblems(invalid?.issues.map(({ path, message }) => ({ field: path[0], message })) ?? []);
      if (invalid) return;
      const changes = Object.fromEntries(Object.keys(edits).map((name) => [name, data[name]]));
      submitting.current = true;
      try {
        await onSubmit(data, values, changes);
        setSaved({ ...saved, ...edits });
        setEdits((latest) => (latest === edits ? {} : latest));
      } catch (refusal) {
        showProblems([refusal]);
      } finally {
        submitting.current = false;
      }
    },
    { inline: true },
  );

  function set(name, value) {
    setEdits((last) => ({ ...last, [name]: value }));
    setErrors((last) => ({ ...last, [name]: undefined }));
  }

  function reset(kept = {}) {
    setSaved(kept);
    setEdits({});
    setErrors({});
  }

  function field(name) {
    return { value: values[name], error: errors[name], onChangeText: (text) => set(name, text) };
  }

  function check(name) {
    return { checked: values[name], error: errors[name], onChange: (ticked) => set(name, ticked) };
  }

  return { values, errors, error, busy, set, field, check, reset, submit: run };
}

function discardQuestion() {
  return {
    title: t('form.discardTitle'),
    message: t('form.discardMessage'),
    confirmLabel: t('form.discard'),
    cancelLabel: t('form.keepEditing'),
    danger: true,
  };
}
