import type { ReactElement } from 'react';

import { Words } from '../../components/basics';
import { Button, Field, MenuRow } from '../../components/controls';
import { Banner } from '../../components/feedback';
import { Group, Page, TopBar } from '../../components/layout';
import { MKV_NOTICE } from '../../components/movie';
import { pickSubtitleFile, pickVideoFile, pickVideoFromLibrary } from '../../services/pickers';
import { useImportForm } from './useImportForm';

const BUSY_LABELS = { picking: 'Getting the file…', importing: 'Importing…' };

/** Brings in a film that the learner owns, with its subtitles. */
export function ImportScreen(): ReactElement {
  const form = useImportForm();
  const busy = form.busyWith !== null;
  return (
    <Page
      scrolls
      header={<TopBar>Import Movie</TopBar>}
      footer={
        <>
          {!!form.problem && <Banner tone="error" title={form.problem} />}
          <Button
            label={form.busyWith ? BUSY_LABELS[form.busyWith] : 'Import'}
            busy={busy}
            onPress={form.submit}
          />
        </>
      }
    >
      <Group>
        <MenuRow
          icon="film-outline"
          label="Choose video"
          detail={form.video?.name ?? 'MP4, MOV or MKV'}
          disabled={busy}
          onPress={() => form.chooseVideo(pickVideoFile)}
        />
        <MenuRow
          icon="images-outline"
          label="Choose from photo library"
          disabled={busy}
          onPress={() => form.chooseVideo(pickVideoFromLibrary)}
        />
      </Group>
      {/\.mkv$/i.test(form.video?.name ?? '') && (
        <Banner
          tone="caution"
          title={MKV_NOTICE}
          detail="You can still practise its lines with the model voice."
        />
      )}
      <Group>
        <MenuRow
          icon="document-text-outline"
          label="Choose subtitles"
          detail={form.subtitles?.name ?? 'SRT, VTT or SMI'}
          disabled={busy}
          onPress={() => form.chooseSubtitles(pickSubtitleFile)}
        />
      </Group>
      <Field
        label="Title"
        value={form.title}
        onChangeText={form.setTitle}
        editable={!busy}
        error={form.titleError}
      />
      <Words type="supporting" colour="supporting">
        Both files are copied into the app and stay on this device. Streaming and copy-protected films cannot
        be imported.
      </Words>
    </Page>
  );
}
