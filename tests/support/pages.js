import assert from 'node:assert/strict';

/** Every item of a paged list, following its cursors. */
export async function readAllPages(client, path, query = {}) {
  const items = [];
  let cursor;
  do {
    const { status, body } = await client.get(
      `${path}?${new URLSearchParams({ ...query, ...(cursor && { cursor }) })}`,
    );
    assert.equal(status, 200, JSON.stringify(body));
    items.push(...body.items);
    cursor = body.nextCursor;
  } while (cursor);
  return items;
}
