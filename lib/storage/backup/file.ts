// A backup holds the same documents as the store, so the same upgrades open every older one.
import * as z from 'zod';
import type { PickedFile } from '@/lib/files/user-files';
import type { Challenge } from '@/lib/model/challenge';
import type { SessionWithReps } from '@/lib/model/session';
import type { Settings } from '@/lib/model/settings';
import { linesOf, parseJson, printDocument, rowsOf } from '../document-text';
import type { Codec } from '../codec';
import { challengeCodec, setCodec, settingCodec, settingRowsOf } from '../formats';
import { inSlices } from '../slices';

const APP = 'push-up-rep-counter';
/** Of what surrounds the documents. */
const VERSION = 1;
const OPENING = `{"app":"${APP}"`;
/** So much of a file tells whether it is a backup. */
const OPENING_LENGTH = 200;

export const MAX_BACKUP_MB = 50;

export interface Backup {
  exportedAt: string;
  /** False if part of the store could not be read. */
  whole: boolean;
  sets: SessionWithReps[];
  challenges: Challenge[];
  settings: Partial<Settings>;
}

export type Refusal =
  'tooLarge' | 'empty' | 'notABackup' | 'notUtf8' | 'cutOff' | 'damaged' | 'newer';

export class RefusedFile extends Error {
  constructor(
    readonly refusal: Refusal,
    /** The part at fault, such as "row 3 of its sets". */
    readonly where?: string,
  ) {
    super(`The file was refused: ${refusal}.`);
  }
}

const ours = z.looseObject({ app: z.literal(APP) });
const heading = z.object({
  version: z.literal(VERSION),
  exportedAt: z.iso.datetime(),
  whole: z.boolean(),
});

/** A file of plain ASCII stays whole in whatever encoding an editor saves it again. */
const escapeNonAscii = (line: string) =>
  line.replace(/[^\0-\x7f]/g, (unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`);

async function printPart<Item>(items: readonly Item[], codec: Codec<Item>): Promise<string> {
  const lines = await inSlices(items, (slice) => linesOf(slice, codec).map(escapeNonAscii));
  return printDocument(lines, codec.format);
}

export async function printBackup({ exportedAt, whole, sets, challenges, settings }: Backup) {
  return `${OPENING},"version":${VERSION},"exportedAt":"${exportedAt}","whole":${whole},
"settings":${await printPart(settingRowsOf(settings), settingCodec)},
"challenges":${await printPart(challenges, challengeCodec)},
"sets":${await printPart(sets, setCodec)}}
`;
}

/** Whatever the layout, and in UTF-16 too. */
function opensLikeBackup(text: string): boolean {
  const start = text.slice(0, OPENING_LENGTH).replace(/[\s\0\uFFFD]/g, '');
  return start !== '' && (start.startsWith(OPENING) || OPENING.startsWith(start));
}

function whyNotJson(text: string): Refusal {
  if (text === '') return 'empty';
  return opensLikeBackup(text) ? 'cutOff' : 'notABackup';
}

/** For bytes that are not UTF-8, `text()` rejects on iOS, and gives U+FFFD elsewhere. */
async function utf8TextOf(file: PickedFile): Promise<string> {
  const text = await file.text().catch(() => undefined);
  if (text !== undefined && !text.includes('\uFFFD')) return text;
  // Only now, since a phone decodes slowly. A file that cannot be opened fails here, with its cause.
  const bytes = new Uint8Array(await file.arrayBuffer());
  try {
    // As a stream, so that a file cut off within a character is refused as cut off.
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes, { stream: true });
  } catch {
    const start = new TextDecoder().decode(bytes.slice(0, OPENING_LENGTH));
    throw new RefusedFile(opensLikeBackup(start) ? 'notUtf8' : 'notABackup');
  }
}

async function parseBackup(text: string): Promise<Backup> {
  const json = parseJson(text);
  if (json === undefined) throw new RefusedFile(whyNotJson(text));
  const file = ours.safeParse(json).data;
  if (!file) throw new RefusedFile('notABackup');

  if (Number(file.version) > VERSION) throw new RefusedFile('newer');
  const about = heading.safeParse(file).data;
  if (!about) throw new RefusedFile('damaged', 'its first line');

  async function read<Item>(name: string, codec: Codec<Item>): Promise<Item[]> {
    const found = rowsOf(file?.[name], codec);
    if (typeof found === 'string') throw new RefusedFile(found, `its ${name}`);
    const items = await inSlices(found.rows, (rows) =>
      rows.map((row) => codec.fromRow(row, found.format)),
    );
    if (items.every((item) => item !== undefined)) return items;
    throw new RefusedFile('damaged', `row ${items.indexOf(undefined) + 1} of its ${name}`);
  }

  return {
    exportedAt: about.exportedAt,
    whole: about.whole,
    sets: await read('sets', setCodec),
    challenges: await read('challenges', challengeCodec),
    settings: Object.assign({}, ...(await read('settings', settingCodec))),
  };
}

/** All of the file, or a `RefusedFile`. */
export async function readBackup(file: PickedFile): Promise<Backup> {
  if (file.size > MAX_BACKUP_MB * 1e6) throw new RefusedFile('tooLarge');
  // Trimming also drops the byte order mark that some editors add.
  return parseBackup((await utf8TextOf(file)).trim());
}
