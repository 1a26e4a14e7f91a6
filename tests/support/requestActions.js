/** Eight digits that are valid both as EAN-8 and as UPC-E, and the key of each reading. */
export const TWO_WAY = { digits: '02345673', ean8: '0000002345673', upcE: '0023456000073' };

/** Shortcuts for sending and deciding verification requests over the API. */
export function requestActions(standIn) {
  const { seed } = standIn;
  let count = 0;

  async function upload(person, photo) {
    return (await person.upload(photo ?? (await seed.photo()))).body.url;
  }

  async function submit(person, fields = {}, headers = {}) {
    const body = {
      barcode: seed.barcode((count += 1)),
      name: 'Calm Cream',
      brand: 'Fernleaf',
      categoryId: (await seed.category()).id,
      photoUrls: fields.photoUrls ?? [await upload(person)],
      ...fields,
    };
    return person.post('/requests', body, headers);
  }

  return {
    upload,
    submit,
    /** A new pending request. */
    open: async (person, fields) => (await submit(person, fields)).body,
    decide: (moderator, { id, version }, action, body) =>
      moderator.post(`/staff/requests/${id}/${action}`, { version, ...body }),
    reread: async (person, { id }) => (await person.get(`/requests/${id}`)).body,
  };
}
