import { runScript } from '../script.js';

export const up = (db, { key, long }) =>
  runScript(
    db,
    `
    alter table products add column revision ${long} not null default 0;
    alter table products add column other_barcodes text not null default '[]';
    alter table products add column badge_source text;
    alter table products add column checks text not null default '[]';
    alter table products add column withdrawal_reason text;
    alter table products add column warnings text not null default '[]';
    update products set other_barcodes = (
      select '["' || string_agg(barcode, '","' order by barcode) || '"]' from product_barcodes
      where product_number = products.number and barcode <> products.barcode
    ) where number in (select product_number from product_barcodes group by product_number having count(*) > 1);

    create table warnings (
      id ${key} primary key,
      product_id ${key} not null references products (id) on delete cascade,
      kind text not null,
      text text not null,
      batches text not null,
      source_url text,
      issued_at ${key} not null,
      lifted_at ${key}
    );
    create index warnings_by_product on warnings (product_id, issued_at);

    alter table product_barcodes add column was_warned integer not null default 0;
    create index warned_barcodes on product_barcodes (barcode) where was_warned = 1;

    -- Phones hold a withdrawn badge as plain "unverified". A new revision sends it to them again.
    update catalog_state set revision = revision + 1
      where exists (select 1 from products where badge_withdrawn_at is not null);
    update product_barcodes set revision = (select revision from catalog_state)
      where product_number in (select number from products where badge_withdrawn_at is not null);

    -- The operator's entries have no moderator, and SQLite cannot drop "not null" from a column.
    create table audit_trail (
      id ${key} primary key,
      moderator_id ${key} references users (id),
      action text not null,
      target_type ${key} not null,
      target_id ${key} not null,
      details text not null,
      created_at ${key} not null
    );
    insert into audit_trail select * from audit_entries;
    drop table audit_entries;
    alter table audit_trail rename to audit_entries;
    create index audit_entries_by_target on audit_entries (target_type, target_id, created_at);
    `,
  );
