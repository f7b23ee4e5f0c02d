import { useCallback, useState, type ReactNode } from 'react';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { ConfirmContext, type Question } from './useConfirm';

interface OpenQuestion extends Question {
  resolve: (confirmed: boolean) => void;
}

export function ConfirmProvider({ children }: { children: ReactNode }): ReactNode {
  const [question, setQuestion] = useState<OpenQuestion | null>(null);
  const confirm = useCallback(
    (asked: Question) => new Promise<boolean>((resolve) => setQuestion({ ...asked, resolve })),
    []
  );

  function answer(confirmed: boolean): void {
    question?.resolve(confirmed);
    setQuestion(null);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {question && (
        <Dialog title={question.title} message={question.message} onClose={() => answer(false)}>
          <Button
            variant={question.danger ? 'dangerFilled' : 'filled'}
            label={question.confirmLabel}
            onPress={() => answer(true)}
          />
          <Button
            variant="outlined"
            label={question.cancelLabel ?? 'Cancel'}
            onPress={() => answer(false)}
          />
        </Dialog>
      )}
    </ConfirmContext>
  );
}
