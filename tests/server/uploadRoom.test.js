import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { createUploadRoom } from '../../server/http/uploadRoom.js';

function arrive(begin, sender, byteCount) {
  const upload = begin(sender);
  upload.append(Buffer.alloc(byteCount));
  return upload;
}
const sizesOf = (uploads) => uploads.map((upload) => upload.finish()?.length ?? null);

test('the sender who holds most gives way, even if each of their uploads is small', () => {
  const begin = createUploadRoom(100);
  const hog = [20, 19, 19, 19].map((size) => arrive(begin, 'hog', size));
  const others = [arrive(begin, 'ana', 22), arrive(begin, 'ben', 5)];
  assert.deepEqual(sizesOf([...hog, ...others]), [null, 19, 19, 19, 22, 5]);
});

test('among guests at one address, the largest upload gives way', () => {
  const begin = createUploadRoom(100);
  const uploads = [49, 50, 5].map((size) => arrive(begin, 'carrier', size));
  assert.deepEqual(sizesOf(uploads), [49, null, 5]);
});

test('an upload that is being decoded keeps its bytes until it is released', () => {
  const begin = createUploadRoom(100);
  const whole = arrive(begin, 'ana', 90);
  const bytes = whole.finish();
  assert.deepEqual([sizesOf([arrive(begin, 'ben', 20)]), bytes.length], [[null], 90]);
  whole.release();
  assert.deepEqual(sizesOf([arrive(begin, 'ben', 100)]), [100]);
});

test('in any order of arrival the room is never overfull, some upload gets through, and none is cut short', () => {
  const pieces = fc.array(fc.tuple(fc.nat(7), fc.uint8Array({ minLength: 1, maxLength: 4, size: 'max' })), {
    maxLength: 25,
    size: 'max',
  });
  fc.assert(
    fc.property(pieces, (arrivals) => {
      const limit = 30;
      const begin = createUploadRoom(limit);
      const uploads = Array.from({ length: 8 }, (_, n) => ({ ...begin(n % 3), sent: [] }));
      for (const [n, piece] of arrivals) {
        if (uploads[n].sent.length + piece.length > limit) continue;
        uploads[n].sent.push(...piece);
        uploads[n].append(piece);
      }
      const begun = uploads.filter(({ sent }) => sent.length > 0);
      const kept = begun.filter((upload) => upload.finish());
      assert.equal(kept.length > 0, begun.length > 0);
      assert.ok(kept.flatMap(({ sent }) => sent).length <= limit);
      for (const { finish, sent } of kept) assert.deepEqual([...finish()], sent);
    }),
    { seed: 17, numRuns: 300 },
  );
});
