import { useIsMutating, useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { Words } from '../../../components/basics';
import { Button } from '../../../components/controls';
import { Banner } from '../../../components/feedback';
import type { OutsideFile } from '../../../services/files/types';

const TAKING_FILE = { mutationKey: ['takeFile'] };

interface FileChoiceProps {
  explanation: string;
  /** Each picker, by its button's label. The first is the main one. */
  pickers: Record<string, () => Promise<OutsideFile | null>>;
  onPicked: (file: OutsideFile) => Promise<void>;
  /** Shown in place of the pickers while `onPicked` waits for an answer. */
  question?: ReactElement | null;
}

/** Whether a `FileChoice` is at work. Its sheet must stay open meanwhile, or a refusal would go unseen. */
export const useIsTakingFile = (): boolean => useIsMutating(TAKING_FILE) > 0;

/** A sheet's content that asks for a file, and shows why one was refused. */
export function FileChoice({ explanation, pickers, onPicked, question }: FileChoiceProps): ReactElement {
  const { mutate, isPending, variables, error } = useMutation({
    ...TAKING_FILE,
    mutationFn: async (label: string) => {
      const file = await pickers[label]();
      if (file) await onPicked(file);
    },
  });

  if (question) return question;
  return (
    <>
      {error ? <Banner tone="error" title={error.message} /> : <Words>{explanation}</Words>}
      {Object.keys(pickers).map((label, index) => (
        <Button
          key={label}
          label={label}
          kind={index === 0 ? 'main' : 'outline'}
          busy={isPending && variables === label}
          disabled={isPending && variables !== label}
          onPress={() => mutate(label)}
        />
      ))}
    </>
  );
}
