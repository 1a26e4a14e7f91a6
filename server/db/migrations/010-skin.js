import { runScript } from '../script.js';

export const up = (db, { key }) =>
  runScript(
    db,
    `
    create table skin_profiles (
      user_id ${key} primary key references users (id),
      skin_type text,
      concerns text,
      sensitivity text,
      routine_steps text,
      age_band text,
      face_traits text,
      completed_at ${key},
      updated_at ${key} not null
    );
    `,
  );
