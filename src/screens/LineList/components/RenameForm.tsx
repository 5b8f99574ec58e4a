import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import { Button, Field } from '../../../components/controls';
import { useLibraryChanges } from '../../../context/libraryChanges';
import { titleProblem } from '../../../features/entry';
import type { Movie } from '../../../types/library';

/** A sheet's content that gives a movie a new title. */
export function RenameForm({ movie, onDone }: { movie: Movie; onDone: () => void }): ReactElement {
  const changes = useLibraryChanges();
  const [title, setTitle] = useState(movie.title);
  const rename = useMutation({
    mutationFn: () => changes.renameMovie(movie.id, title.trim()),
    onSuccess: onDone,
  });
  const problem = titleProblem(title);
  const submit = (): void => void (problem || rename.mutate());

  return (
    <>
      <Field
        label="Title"
        autoFocus
        returnKeyType="done"
        value={title}
        onChangeText={setTitle}
        onSubmitEditing={submit}
        error={problem ?? rename.error?.message}
      />
      <Button label="Save" busy={rename.isPending} onPress={submit} />
    </>
  );
}
