import { useMemo, useState } from 'react';
import { Portal } from 'react-native-paper';
import { FeedbackContext } from '../../context/FeedbackContext';
import ConfirmDialog from './ConfirmDialog';
import Toasts from './Toasts';
import { createToaster } from './toaster';

/** Shows toasts, and asks questions one at a time so that none hides another. */
export default function FeedbackProvider({ children }) {
  const [questions, setQuestions] = useState([]);

  const feedback = useMemo(
    () => ({
      toast: createToaster(),
      confirm: (question) =>
        new Promise((resolve) => setQuestions((waiting) => [...waiting, { question, resolve }])),
    }),
    [],
  );

  const [asking] = questions;

  function answer(agreed) {
    setQuestions((waiting) => waiting.filter((other) => other !== asking));
    asking.resolve(agreed);
  }

  return (
    <FeedbackContext value={feedback}>
      <Portal.Host>
        {children}
        {asking && <ConfirmDialog {...asking.question} onAnswer={answer} />}
      </Portal.Host>
      <Toasts />
    </FeedbackContext>
  );
}
