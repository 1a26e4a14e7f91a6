import { randomUUID } from 'node:crypto';
import { runScript } from '../script.js';

export const up = (db, { key, real, long, clustered }) =>
  runScript(
    db,
    `
    create table categories (
      id ${key} primary key,
      name text not null,
      kind text not null,
      position integer not null
    );

    create table catalog_state (
      id integer primary key check (id = 1),
      catalog_id text not null,
      revision ${long} not null,
      last_number integer not null
    );
    insert into catalog_state values (1, '${randomUUID()}', 0, 0);

    create table products (
      number integer primary key,
      id ${key} not null unique,
      barcode ${key} not null,
      name text not null,
      brand text not null,
      category_id ${key} references categories (id),
      verified integer not null,
      verified_at ${key},
      badge_withdrawn_at ${key},
      hidden_at ${key},
      is_sample integer not null,
      tag_mask integer not null,
      rating_avg ${real} not null default 0,
      rating_count integer not null default 0,
      stars1 integer not null default 0,
      stars2 integer not null default 0,
      stars3 integer not null default 0,
      stars4 integer not null default 0,
      stars5 integer not null default 0,
      favorite_count integer not null default 0,
      popularity integer not null default 0,
      version integer not null default 1,
      created_at ${key} not null,
      search_words text not null,
      image_urls text not null,
      ingredients text
    );
    create index products_by_age on products (verified, created_at, number) where hidden_at is null;
    create index products_by_popularity
      on products (verified, popularity, created_at, number) where hidden_at is null;
    create index products_by_rating
      on products (verified, rating_avg, rating_count, number) where hidden_at is null;
    create index category_products_by_age
      on products (category_id, verified, created_at, number) where hidden_at is null;
    create index category_products_by_popularity
      on products (category_id, verified, popularity, created_at, number) where hidden_at is null;
    create index category_products_by_rating
      on products (category_id, verified, rating_avg, rating_count, number) where hidden_at is null;
    create index verified_products_by_tags
      on products (tag_mask, created_at, number) where verified = 1 and hidden_at is null;
    create index sample_products on products (is_sample) where is_sample = 1;

    create table product_barcodes (
      barcode ${key} primary key,
      product_number integer references products (number),
      revision ${long} not null
    ) ${clustered};
    create index product_barcodes_by_product on product_barcodes (product_number);
    create index product_barcodes_by_revision on product_barcodes (revision, barcode);

    create table product_words (
      word ${key} not null,
      product_number integer not null,
      signature ${long} not null,
      primary key (word, product_number)
    ) ${clustered};

    create table recent_reviews (
      review_id ${key} primary key,
      product_id ${key} not null references products (id) on delete cascade,
      created_at ${key} not null
    );
    create index recent_reviews_by_age on recent_reviews (created_at);
    create index recent_reviews_by_product on recent_reviews (product_id);
    `,
  );
