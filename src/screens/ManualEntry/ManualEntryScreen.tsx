import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import { Button, Field } from '../../components/controls';
import { Page, TopBar } from '../../components/layout';
import { useLibraryChanges } from '../../context/libraryChanges';
import { useToast } from '../../context/toast';
import { splitTypedLines, titleProblem, typedLinesProblem } from '../../features/entry';
import type { ScreenProps } from '../navigation/routes';
import { useLeaveGuard } from '../navigation/useLeaveGuard';

/** Makes a movie from typed lines, to practise with the model voice. */
export function ManualEntryScreen({ navigation }: ScreenProps<'ManualEntry'>): ReactElement {
  const changes = useLibraryChanges();
  const toast = useToast();
  const [title, setTitle] = useState('');
  const [text, setText] = useState('');
  const [tried, setTried] = useState(false);
  const leaveGuard = useLeaveGuard((title + text).trim() !== '');

  const save = useMutation({
    mutationFn: () => changes.addTypedLines(title.trim(), splitTypedLines(text)),
    onSuccess: (movie) => navigation.replace('LineList', { movieId: movie.id }),
    onError: toast.fail,
  });

  function submit(): void {
    setTried(true);
    if (!titleProblem(title) && !typedLinesProblem(text)) save.mutate();
  }

  return (
    <Page
      scrolls
      header={<TopBar>Enter Lines</TopBar>}
      footer={<Button label="Save" busy={save.isPending} onPress={submit} />}
    >
      <Field
        label="Title"
        placeholder="Job interview"
        value={title}
        onChangeText={setTitle}
        error={tried ? titleProblem(title) : null}
      />
      <Field
        label="Lines"
        placeholder={'One English line on each row.\nThanks for having me.'}
        multiline
        value={text}
        onChangeText={setText}
        error={tried ? typedLinesProblem(text) : null}
      />
      {leaveGuard}
    </Page>
  );
}
