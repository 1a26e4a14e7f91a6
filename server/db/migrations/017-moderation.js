import { createHmac, randomBytes } from 'node:crypto';
import { personAddress } from '../../../domain/person.js';
import { runScript } from '../script.js';

async function addPeople(db, { key, clustered }) {
  await runScript(
    db,
    `
    create table person_key (secret ${key} primary key);

    create table people (
      id ${key} primary key,
      suspended_at ${key},
      suspension_note text,
      waits_until ${key}
    ) ${clustered};
    create index waiting_people on people (waits_until) where waits_until is not null;

    alter table users add column person_id ${key} references people (id);
    create index users_by_person on users (person_id);
    `,
  );

  const secret = randomBytes(32).toString('base64url');
  await db.insertInto('personKey').values({ secret }).execute();

  // An account that has an email address is known by it, whatever else it signs in with.
  const identityOf = new Map();
  for (const identity of await db.selectFrom('identities').selectAll().execute()) {
    if (identityOf.get(identity.userId)?.provider !== 'email') identityOf.set(identity.userId, identity);
  }
  for (const [userId, identity] of identityOf) {
    const id = createHmac('sha256', secret).update(personAddress(identity)).digest('base64url');
    await db
      .insertInto('people')
      .values({ id })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    await db.updateTable('users').set({ personId: id }).where('id', '=', userId).execute();
  }
}

// Each filter needs an index for each order, or a page would read past the reviews that it does not show.
function listIndexes() {
  const filters = {
    '': ['', ''],
    skin_: ['skin_type, ', 'and skin_type is not null'],
    sensitive_: ['is_sensitive, ', 'and is_sensitive = 1'],
    sensitive_skin_: ['is_sensitive, skin_type, ', 'and is_sensitive = 1 and skin_type is not null'],
  };
  const orders = { age: '', stars: 'stars, ', help: 'helpful_count, ', stars_help: 'stars, helpful_count, ' };
  return Object.entries(filters).flatMap(([filter, [filterColumns, condition]]) =>
    Object.entries(orders).map(
      ([order, orderColumns]) => `
        create index if not exists ${filter}reviews_by_${order}
          on reviews (product_id, ${filterColumns}${orderColumns}created_at, id)
          where status = 'visible' ${condition};`,
    ),
  );
}

// Where a person already has several reviews of one product they all stay, and the first holds their one place.
const extendReviews = (db, { key, clustered }) =>
  runScript(
    db,
    `
    alter table reviews add column person_id ${key} references people (id);
    alter table reviews add column is_sensitive integer not null default 0;
    alter table reviews add column helpful_count integer not null default 0;
    alter table reviews add column held_for text;
    alter table reviews add column is_suspended integer not null default 0;
    alter table reviews add column save_id text;
    alter table reviews add column text_digest ${key};

    update reviews set person_id = (select person_id from users where users.id = reviews.user_id)
      where id in (
        select min(reviews.id) from reviews join users on users.id = reviews.user_id
        group by reviews.product_id, users.person_id
      );
    create unique index one_review_a_person on reviews (person_id, product_id);
    create index reviews_by_text on reviews (text_digest, product_id) where text_digest is not null;
    ${listIndexes().join('')}

    create table review_wordings (
      review_id ${key} not null references reviews (id) on delete cascade,
      updated_at ${key} not null,
      stars integer not null,
      text text not null,
      primary key (review_id, updated_at)
    );

    create table helpful_marks (
      review_id ${key} not null references reviews (id) on delete cascade,
      person_id ${key} not null references people (id),
      user_id ${key} not null references users (id),
      product_id ${key} not null,
      primary key (review_id, person_id)
    ) ${clustered};
    create index helpful_marks_by_person on helpful_marks (person_id, product_id);
    `,
  );

// The reports move to a new table, because SQLite cannot drop the constraint that allowed one report a wording.
const extendReports = (db, { key }) =>
  runScript(
    db,
    `
    alter table report_cases add column hide_reason text;
    alter table report_cases add column before_decision text;

    create table moved_reports (
      id ${key} primary key,
      case_id ${key} not null references report_cases (id) on delete cascade,
      reporter_id ${key} references users (id),
      person_id ${key} references people (id),
      is_follow_up integer not null default 0,
      reason ${key} not null,
      status ${key} not null,
      decided_version integer,
      reported_digest ${key} not null,
      judged_digest ${key},
      created_at ${key} not null,
      note text,
      reported_stars integer,
      reported_title text,
      reported_text text
    );
    insert into moved_reports (
      id, case_id, reporter_id, person_id, reason, status, reported_digest, judged_digest, created_at, note,
      reported_stars, reported_title, reported_text
    ) select
      id, case_id, reporter_id, (select person_id from users where users.id = reporter_id), reason, status,
      reported_digest, judged_digest, created_at, note, reported_stars, reported_title, reported_text
    from reports;
    drop table reports;
    alter table moved_reports rename to reports;

    update reports set is_follow_up = 1 where status = 'open' and person_id is not null and id not in (
      select min(id) from reports where status = 'open' group by case_id, person_id
    );
    create unique index one_open_report_a_person on reports (case_id, person_id)
      where status = 'open' and is_follow_up = 0;
    create index reports_by_case on reports (case_id, status, created_at, id);
    create index reports_by_person on reports (person_id, created_at);

    create table pack_reports (
      id ${key} primary key,
      product_id ${key} not null references products (id) on delete cascade,
      user_id ${key} not null references users (id),
      photo_urls text not null,
      batch text,
      bought_at text not null,
      note text,
      status ${key} not null,
      staff_note text,
      created_at ${key} not null,
      decided_at ${key}
    );
    create index pack_reports_by_user on pack_reports (user_id, created_at, id);
    create index pack_reports_by_product on pack_reports (product_id, status, created_at, id);
    create index open_pack_reports on pack_reports (product_id, created_at) where status = 'open';
    `,
  );

export async function up(db, types) {
  await addPeople(db, types);
  await extendReviews(db, types);
  await extendReports(db, types);
}
