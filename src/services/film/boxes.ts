import type { RangeReader } from '../files/types';

/** One box of an MP4 or MOV file, by its byte positions. `end` is what its header claims. */
export interface Box {
  type: string;
  start: number;
  bodyStart: number;
  end: number;
}

/** A header is a 32-bit size and then the type. */
export const TYPE_OFFSET = 4;
const HEADER_BYTES = 8;
const LARGE_HEADER_BYTES = 16;
/** Two sizes that stand for something else: the box runs to the file's end, or a 64-bit size follows. */
const [TO_THE_END, LARGE] = [0, 1];

async function viewOf(file: RangeReader, start: number, end: number): Promise<DataView> {
  const bytes = await file.read(start, Math.min(end, file.size));
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

/** A signed 64-bit field. */
export const int64At = (view: DataView, at: number): number =>
  view.getInt32(at) * 2 ** 32 + view.getUint32(at + 4);

/** What follows a box's header. */
export const bodyOf = (file: RangeReader, box: Box): Promise<DataView> =>
  viewOf(file, box.bodyStart, box.end);

/** The boxes directly inside a box or the file, up to the first of type `lastType`. Only headers are read. */
export async function boxesIn(file: RangeReader, parent: Box | null, lastType?: string): Promise<Box[]> {
  const limit = Math.min(parent?.end ?? Infinity, file.size);
  const boxes: Box[] = [];
  for (let start = parent?.bodyStart ?? 0; start + HEADER_BYTES <= limit;) {
    const header = await viewOf(file, start, start + LARGE_HEADER_BYTES);
    const type = String.fromCharCode(...new Uint8Array(header.buffer, header.byteOffset + TYPE_OFFSET, 4));
    const isLarge = header.getUint32(0) === LARGE && header.byteLength === LARGE_HEADER_BYTES;
    const size = isLarge ? int64At(header, HEADER_BYTES) : header.getUint32(0);
    const bodyStart = start + (isLarge ? LARGE_HEADER_BYTES : HEADER_BYTES);
    const end = size === TO_THE_END ? limit : start + size;
    if (end < bodyStart) break;
    boxes.push({ type, start, bodyStart, end });
    if (type === lastType) break;
    start = end;
  }
  return boxes;
}

/** The first box along a path of types, such as "mdia", "mdhd". */
export async function findBox(
  file: RangeReader,
  parent: Box | null,
  type: string,
  ...inner: string[]
): Promise<Box | null> {
  const box = (await boxesIn(file, parent, type)).at(-1);
  if (box?.type !== type) return null;
  return inner.length > 0 ? findBox(file, box, inner[0], ...inner.slice(1)) : box;
}
