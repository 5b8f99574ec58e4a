import { useMutation } from '@tanstack/react-query';
import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { shared, Words } from '../../components/basics';
import { Button, Field } from '../../components/controls';
import { Banner } from '../../components/feedback';
import { Page, TopBar } from '../../components/layout';
import { useToast } from '../../context/toast';
import {
  formatTypedLines,
  isParagraph,
  parseTypedLines,
  splitParagraph,
  titleProblem,
  typedLinesProblem,
} from '../../features/entry';
import type { LineDraft } from '../../types/library';
import { useLeaveGuard } from '../navigation/useLeaveGuard';

interface LinesFormProps {
  heading: string;
  saved: { title: string; text: string };
  onSave: (title: string, lines: LineDraft[]) => Promise<void>;
}

/** A page for typing a title and lines. */
export function LinesForm({ heading, saved, onSave }: LinesFormProps): ReactElement {
  const toast = useToast();
  const [title, setTitle] = useState(saved.title);
  const [text, setText] = useState(saved.text);
  const [tried, setTried] = useState(false);
  const leaveGuard = useLeaveGuard(title.trim() !== saved.title || text.trim() !== saved.text);
  const lines = useMemo(() => parseTypedLines(text), [text]);
  const hasParagraph = lines.some(isParagraph);
  const save = useMutation({ mutationFn: () => onSave(title.trim(), lines), onError: toast.fail });

  function submit(): void {
    setTried(true);
    if (!titleProblem(title) && !typedLinesProblem(lines)) save.mutate();
  }

  const buttons = (
    <View style={shared.wrappingRow}>
      {hasParagraph && (
        <Button
          label="Split into sentences"
          kind="outline"
          style={shared.grow}
          onPress={() => setText(formatTypedLines(lines.flatMap(splitParagraph)))}
        />
      )}
      <Button label="Save" busy={save.isPending} style={shared.grow} onPress={submit} />
    </View>
  );
  return (
    <Page scrolls header={<TopBar>{heading}</TopBar>} footer={buttons}>
      <Field
        label="Title"
        placeholder="Job interview"
        value={title}
        onChangeText={setTitle}
        error={tried ? titleProblem(title) : null}
      />
      <Field
        label="Lines"
        placeholder={'Thanks for having me.\n초대해 주셔서 감사합니다.'}
        multiline
        value={text}
        onChangeText={setText}
        error={tried ? typedLinesProblem(lines) : null}
      />
      {hasParagraph && <Banner tone="note" title="A paragraph is hard to say in one take of 30 seconds." />}
      <Words type="supporting" colour="supporting">
        One English line on each row. A Korean row is the translation of the row above.
      </Words>
      {leaveGuard}
    </Page>
  );
}
