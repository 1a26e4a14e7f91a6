import { runScript } from '../script.js';

// Points for an approval are now paid once for each product, so the first payment for one is filed under its id.
export const up = (db) =>
  runScript(
    db,
    `
    drop index request_groups_by_category;
    alter table request_groups drop column category_id;
    create index requests_by_category on requests (status, category_id, created_at, id);
    create index moderators on users (id) where is_moderator = 1;

    update points_entries
    set source = (select product_id from requests where requests.id = points_entries.source)
    where id in (
      select min(entries.id)
      from points_entries as entries
      join requests on requests.id = entries.source
      where entries.action = 'approved_submission' and requests.product_id is not null
      group by entries.user_id, requests.product_id
    );
    `,
  );
