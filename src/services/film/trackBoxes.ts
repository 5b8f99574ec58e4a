import type { RangeReader } from '../files/types';
import { bodyOf, boxesIn, findBox, int64At, type Box } from './boxes';

/** A stretch of the player's timeline, in seconds. Adding `shift` gives mediabunny's time for it. */
export interface Edit {
  start: number;
  end: number;
  shift: number;
}

/** What a film's index says of a track that mediabunny does not pass on. */
export interface TrackBox {
  trak: Box;
  tkhd: Box;
  /** QuickTime numbers its languages, where MP4 spells them. */
  quickTimeLanguage: number | null;
  /** Null unless there are several. Players follow them all, and mediabunny only the first. */
  edits: Edit[] | null;
}

const FIRST_SPELLED_LANGUAGE = 0x400;
/** The media time of an edit that plays nothing. */
const EMPTY_EDIT = -1;

/** Version 1 of a box has 64-bit times, where version 0 has 32. */
const timeBytesOf = (body: DataView): number => (body.getUint8(0) === 1 ? 8 : 4);

/** The field after a header's two dates: the id in `tkhd`, and the timescale in `mvhd` and `mdhd`. */
const fieldAfterDates = (header: DataView): number => header.getUint32(4 + 2 * timeBytesOf(header));

function editsOf(elst: DataView, movieTimescale: number, mediaTimescale: number): Edit[] | null {
  const timeBytes = timeBytesOf(elst);
  const edits: Edit[] = [];
  for (let index = 0, start = 0; index < elst.getUint32(4); index++) {
    const at = 8 + index * (2 * timeBytes + 4);
    const [length, mediaTime] =
      timeBytes === 8
        ? [int64At(elst, at), int64At(elst, at + 8)]
        : [elst.getUint32(at), elst.getInt32(at + 4)];
    const end = start + length / movieTimescale;
    if (mediaTime !== EMPTY_EDIT) edits.push({ start, end, shift: mediaTime / mediaTimescale - start });
    start = end;
  }
  return edits.length > 1 ? edits.map((edit) => ({ ...edit, shift: edit.shift - edits[0].shift })) : null;
}

/** Reads a few small boxes of each track, and gives them by the track's id. */
export async function readTrackBoxes(file: RangeReader): Promise<Map<number, TrackBox>> {
  const bodyAt = async (parent: Box, type: string, ...inner: string[]): Promise<DataView | null> => {
    const box = await findBox(file, parent, type, ...inner);
    return box && bodyOf(file, box);
  };

  const tracks = new Map<number, TrackBox>();
  const moov = await findBox(file, null, 'moov');
  const mvhd = moov && (await bodyAt(moov, 'mvhd'));
  if (!mvhd) return tracks;

  for (const trak of (await boxesIn(file, moov)).filter(({ type }) => type === 'trak')) {
    const tkhd = await findBox(file, trak, 'tkhd');
    const mdhd = await bodyAt(trak, 'mdia', 'mdhd');
    const elst = await bodyAt(trak, 'edts', 'elst');
    if (!tkhd || !mdhd) continue;
    const language = mdhd.getUint16(8 + 3 * timeBytesOf(mdhd));
    tracks.set(fieldAfterDates(await bodyOf(file, tkhd)), {
      trak,
      tkhd,
      quickTimeLanguage: language < FIRST_SPELLED_LANGUAGE ? language : null,
      edits: elst ? editsOf(elst, fieldAfterDates(mvhd), fieldAfterDates(mdhd)) : null,
    });
  }
  return tracks;
}
