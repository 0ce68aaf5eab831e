import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from './AppText';
import { Button } from './Button';
import { Sheet } from './Sheet';

interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  /** Where "Cancel" could be taken for the deed itself. */
  cancelLabel?: string;
  destructive?: boolean;
}
type OpenQuestion = Question & { answer(confirmed: boolean): void };

let show: (question: OpenQuestion) => void;

/** Asks in a sheet, because a browser has no `Alert`. */
export const confirm = (question: Question) =>
  new Promise<boolean>(answer => show({ ...question, answer }));

export function ConfirmHost() {
  const { t } = useTranslation();
  const [question, setQuestion] = useState<OpenQuestion | null>(null);
  useEffect(() => {
    show = setQuestion;
  }, []);
  if (!question) {
    return null;
  }
  const answer = (confirmed: boolean) => {
    setQuestion(null);
    question.answer(confirmed);
  };
  return (
    <Sheet title={question.title} onClose={() => answer(false)}>
      {question.message ? <AppText>{question.message}</AppText> : null}
      <Button
        testID="confirm"
        kind={question.destructive ? 'danger' : 'primary'}
        label={question.confirmLabel}
        onPress={() => answer(true)}
      />
      <Button
        kind="plain"
        label={question.cancelLabel ?? t('common.cancel')}
        onPress={() => answer(false)}
      />
    </Sheet>
  );
}
