import { createContext, useCallback, useContext, useMemo, useState } from 'react';
import { Portal } from 'react-native-paper';
import ConfirmDialog from '../components/ui/ConfirmDialog';
import Toast from '../components/ui/Toast';

const FeedbackContext = createContext(null);

let toastCount = 0;

/** Shows toasts and questions one at a time, so that none hides another. */
export function FeedbackProvider({ children }) {
  const [toasts, setToasts] = useState([]);
  const [questions, setQuestions] = useState([]);

  const feedback = useMemo(
    () => ({
      toast(toast) {
        const id = ++toastCount;
        setToasts((waiting) => [...waiting, { ...toast, id }]);
      },
      confirm: (question) =>
        new Promise((resolve) => setQuestions((waiting) => [...waiting, { question, resolve }])),
    }),
    [],
  );
  const dropToast = useCallback(() => setToasts((waiting) => waiting.slice(1)), []);

  const [toast] = toasts;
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
      {toast && <Toast key={toast.id} toast={toast} onDone={dropToast} />}
    </FeedbackContext>
  );
}

export function useFeedback() {
  return useContext(FeedbackContext);
}
