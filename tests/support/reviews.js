import assert from 'node:assert/strict';

export const REVIEW_TEXT = 'Light on the skin and sinks in quickly.';

function expecting(status, reply) {
  assert.equal(reply.status, status, JSON.stringify(reply.body));
  return reply.body;
}

/** Shortcuts over the review and report routes of a stand-in. Those that return a body expect success. */
export function reviewActions({ guest, signIn }) {
  const save = (person, product, fields) =>
    person.put(`/products/${product.id}/review`, { stars: 4, text: REVIEW_TEXT, ...fields });

  const report = (person, target, { targetType = 'review', ...fields } = {}) =>
    person.post('/reports', { targetType, targetId: target.id, reason: 'spam', ...fields });

  const queue = async (moderator, status = 'open') =>
    expecting(200, await moderator.get(`/staff/reports?status=${status}&limit=100`)).items;

  return {
    save,
    report,
    queue,

    /** A review by a new person, with that `author`. */
    async post(product, { displayName, ...fields } = {}) {
      const author = await signIn({ displayName });
      return { ...expecting(200, await save(author, product, fields)), author };
    },

    /** Reports from `count` new people, who are returned. */
    async reportBy(count, target, fields) {
      const people = [];
      while (people.length < count) {
        people.push(await signIn());
        expecting(201, await report(people.at(-1), target, fields));
      }
      return people;
    },

    async decide(moderator, decision, target, fields) {
      const cases = await queue(moderator, decision === 'restore' ? 'actioned' : 'open');
      const { id, version } = cases.find((reportCase) => reportCase.targetId === target.id);
      expecting(204, await moderator.post(`/staff/reports/${id}/${decision}`, { version, ...fields }));
    },

    listed: async (product, query = '') =>
      expecting(200, await guest.get(`/products/${product.id}/reviews?${query}`)).items,

    async rating(product) {
      const { ratingAvg, ratingCount } = expecting(200, await guest.get(`/products/${product.id}`));
      return [ratingAvg, ratingCount];
    },
  };
}
