import { runScript } from '../script.js';

export const up = (db, { key, real, clustered }) =>
  runScript(
    db,
    `
    create table sellers (
      id ${key} primary key,
      name text not null,
      logo_url text,
      description text not null,
      address_text text not null,
      lat ${real} not null,
      lng ${real} not null,
      geohash ${key} not null,
      region text not null,
      hours text not null,
      verified integer not null,
      hidden_at ${key},
      is_sample integer not null,
      sort_name ${key} not null,
      search_words text not null
    );
    create index sellers_by_name
      on sellers (sort_name, id, search_words) where verified = 1 and hidden_at is null;
    create index sellers_by_place
      on sellers (geohash, lat, lng, id, search_words) where verified = 1 and hidden_at is null;

    create table offers (
      seller_id ${key} not null references sellers (id) on delete cascade,
      product_id ${key} not null references products (id) on delete cascade,
      price_text text,
      primary key (seller_id, product_id)
    ) ${clustered};
    create index offers_by_product on offers (product_id, seller_id);
    `,
  );
