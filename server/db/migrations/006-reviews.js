import { runScript } from '../script.js';

export const up = (db, { key, clustered }) =>
  runScript(
    db,
    `
    create table reviews (
      id ${key} primary key,
      product_id ${key} not null references products (id) on delete cascade,
      user_id ${key} references users (id),
      stars integer not null check (stars between 1 and 5),
      skin_type ${key},
      status ${key} not null,
      hidden_by text,
      hidden_reason text,
      edited integer not null,
      written_at ${key} not null,
      created_at ${key} not null,
      updated_at ${key} not null,
      text text not null,
      unique (product_id, user_id)
    );
    create index reviews_by_user on reviews (user_id, created_at, id);
    create index reviews_by_age on reviews (product_id, created_at, id) where status = 'visible';
    create index reviews_by_stars on reviews (product_id, stars, created_at, id) where status = 'visible';
    create index skin_reviews_by_age on reviews (product_id, skin_type, created_at, id)
      where status = 'visible' and skin_type is not null;
    create index skin_reviews_by_stars on reviews (product_id, skin_type, stars, created_at, id)
      where status = 'visible' and skin_type is not null;

    create table skin_ratings (
      product_id ${key} not null references products (id) on delete cascade,
      skin_type ${key} not null,
      stars integer not null,
      review_count integer not null,
      primary key (product_id, skin_type, stars)
    ) ${clustered};

    create table hidden_reviewers (
      user_id ${key} not null references users (id),
      reviewer_id ${key} not null references users (id),
      created_at ${key} not null,
      primary key (user_id, reviewer_id)
    ) ${clustered};
    create index hidden_reviewers_by_reviewer on hidden_reviewers (reviewer_id);
    `,
  );
