import { keyOfLine, listingOfLine } from '../../domain/catalogCopy.js';

// The copy is lines sorted by key, in files of at most this many. A look-up reads one, whatever the catalog's size.
const BLOCK_LINES = 1000;

export class MissingBlockError extends Error {}

// `blocks` are `{ firstKey, file }` in key order. The first one also takes any key below its own.
function indexOfBlock(blocks, key) {
  let [low, high] = [0, blocks.length - 1];
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (blocks[middle].firstKey <= key) low = middle;
    else high = middle - 1;
  }
  return low;
}

async function readBlock(files, { file }) {
  const text = await files.readText(file);
  if (!text?.endsWith('\n')) throw new MissingBlockError(file);
  return text;
}

/** A Map from those `keys` that the blocks hold to their listings. A key whose block has gone maps to null. */
export async function findListings(files, blocks, keys) {
  const found = new Map();
  const texts = new Map();
  for (const key of blocks.length > 0 ? keys : []) {
    const block = blocks[indexOfBlock(blocks, key)];
    if (!texts.has(block)) texts.set(block, await readBlock(files, block).catch(() => null));
    const text = texts.get(block);
    const start = text?.indexOf(`\n${key}\t`) + 1;
    if (text === null) found.set(key, null);
    else if (start > 0) found.set(key, listingOfLine(text.slice(start, text.indexOf('\n', start))));
  }
  return found;
}

async function writeBlocks(files, lines, newName) {
  const size = Math.ceil(lines.length / Math.ceil(lines.length / BLOCK_LINES));
  const blocks = [];
  for (let start = 0; start < lines.length; start += size) {
    const file = newName();
    await files.writeFile(file, `\n${lines.slice(start, start + size).join('\n')}\n`);
    blocks.push({ firstKey: keyOfLine(lines[start]), file });
  }
  return blocks;
}

/**
 * Applies changes `{ key, line }` and returns the new list of blocks. Changed blocks are written as new files, so
 * the old list stays whole. Lines with keys in `cleared` ({ after, through }) go unless a change brings them back.
 */
export async function applyChanges({ files, blocks, changes, cleared, newName }) {
  const edits = new Map();
  const editsOf = (index) => edits.get(index) ?? edits.set(index, []).get(index);
  for (const change of changes) editsOf(indexOfBlock(blocks, change.key)).push(change);
  if (cleared) {
    const last = indexOfBlock(blocks, cleared.through);
    for (let index = indexOfBlock(blocks, cleared.after); index <= last; index += 1) editsOf(index);
  }

  const result = blocks.map((block) => [block]);
  for (const [index, blockChanges] of edits) {
    const changedKeys = new Set(blockChanges.map(({ key }) => key));
    const isKept = (key) =>
      !changedKeys.has(key) && !(cleared && key > cleared.after && key <= cleared.through);
    const oldLines = blocks[index] ? (await readBlock(files, blocks[index])).slice(1, -1).split('\n') : [];
    const newLines = blockChanges.map(({ line }) => line).filter(Boolean);
    const lines = [...oldLines.filter((line) => isKept(keyOfLine(line))), ...newLines].sort();
    result[index] = await writeBlocks(files, lines, newName);
  }
  return result.flat();
}
