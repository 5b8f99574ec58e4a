import { useState, type ReactElement } from 'react';

import { Page, Sheet, TopBar } from '../../components/layout';
import { RevisionLosses } from '../../components/movie';
import { useLibraryChanges } from '../../context/libraryChanges';
import { useLines, useMovie } from '../../context/libraryQueries';
import { useServices } from '../../context/services';
import { formatTypedLines } from '../../features/entry';
import type { Revision } from '../../services/library';
import type { LineDraft } from '../../types/library';
import { useStack, type ScreenProps } from '../navigation/routes';
import { LinesForm } from './LinesForm';

/** Makes a movie from typed lines, to practise with the model voice, or edits such a movie. */
export function ManualEntryScreen({ route }: ScreenProps<'ManualEntry'>): ReactElement {
  return route.params ? <EditLines movieId={route.params.movieId} /> : <EnterLines />;
}

function EnterLines(): ReactElement {
  const navigation = useStack();
  const changes = useLibraryChanges();

  async function add(title: string, lines: LineDraft[]): Promise<void> {
    const movie = await changes.addTypedLines(title, lines);
    navigation.replace('LineList', { movieId: movie.id });
  }

  return <LinesForm heading="Enter Lines" saved={{ title: '', text: '' }} onSave={add} />;
}

function EditLines({ movieId }: { movieId: string }): ReactElement {
  const navigation = useStack();
  const changes = useLibraryChanges();
  const { library } = useServices();
  const movie = useMovie(movieId);
  const lines = useLines(movieId);
  const [unconfirmed, setUnconfirmed] = useState<{ title: string; revision: Revision } | null>(null);
  const keepEditing = (): void => setUnconfirmed(null);

  async function save(title: string, revision: Revision): Promise<void> {
    await changes.saveRevision(revision);
    await changes.renameMovie(movieId, title);
    setUnconfirmed(null);
    navigation.popTo('LineList', { movieId });
  }

  async function saveOrAsk(title: string, drafts: LineDraft[]): Promise<void> {
    const revision = await library.draftRevision(movieId, drafts);
    if (revision.lost) setUnconfirmed({ title, revision });
    else await save(title, revision);
  }

  if (!movie || !lines) return <Page header={<TopBar>{null}</TopBar>} />;
  return (
    <>
      <LinesForm
        heading="Edit Lines"
        saved={{ title: movie.title, text: formatTypedLines(lines) }}
        onSave={saveOrAsk}
      />
      {unconfirmed?.revision.lost && (
        <Sheet title="Remove practised lines?" onClose={keepEditing}>
          <RevisionLosses
            {...unconfirmed.revision.lost}
            action="Remove"
            onCancel={keepEditing}
            onConfirm={() => save(unconfirmed.title, unconfirmed.revision)}
          />
        </Sheet>
      )}
    </>
  );
}
