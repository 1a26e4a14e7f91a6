import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { posesAsStaff } from '../../server/profile/names.js';
import { standInFor } from '../support/standIn.js';

const POSING =
  `Moderator|former  USER|Skincare Verify|SkincareVerify Team|Skin-care Verified|Support|The Support Team|supportteam
  |Anna (staff)|Staff_Anna|StaffAnna|Admin1|Admin 2|Adm1n|M0derator|$taff|AdrnIn|OfficiaI|Моdеrаtоr|ЅТАFF|ΑDΜΙΝ|ꜱᴛᴀꜰꜰ|🅰🅳🅼🅸🅽
  |𝐒𝐭𝐚𝐟𝐟|ｓｔａｆｆ|Stäff|S.t.a.f.f|Staff!|✅ Staff|Admin007|\u202Effats`.split(/\s*\|/);
const ORDINARY =
  `Shopper 4821|Staffan|Ann Stafford|Falstaff|Badminton Bea|Supportive Mum|Modesta|Skincare Fan|Vera|Team Dry Skin
  |Unofficially Me|Admir|Yadmina|Zoë O'Neill|Nguyễn Thị Hà|Мария Иванова|Αλέξανδρος|李小龙|さくら|김민준|محمد|שרה|अनन्या|สมชาย|🌿`.split(
    /\s*\|/,
  );

test('names that pose as staff or the app are told from ordinary ones', () => {
  assert.deepEqual(
    POSING.filter((name) => !posesAsStaff(name)),
    [],
  );
  assert.deepEqual(ORDINARY.filter(posesAsStaff), []);
});

test('no mix of case, spacing and invisible characters hides a title', () => {
  const disguise = fc.tuple(fc.boolean(), fc.constantFrom('', ' ', '.', '_', '\u200b', '\u0301', '\u3164'));
  const titles = fc.constantFrom('staff', 'admin', 'support', 'moderator', 'formeruser', 'skincareverify');
  fc.assert(
    fc.property(titles, fc.array(disguise, { minLength: 14, maxLength: 14 }), (title, disguises) => {
      const letters = [...title].map((letter, index) => {
        const [isCapital, gap] = disguises[index];
        return (isCapital ? letter.toUpperCase() : letter) + gap;
      });
      return posesAsStaff(letters.join(''));
    }),
    { seed: 1 },
  );
});

test('such a name, or an invisible one, is refused and the old name stays', async (t) => {
  const shopper = await (await standInFor(t)).signIn({ displayName: 'Ada' });
  for (const [displayName, code] of [
    ['Former user', 'name_not_allowed'],
    ['\u200b\u200b', 'invalid_input'],
  ]) {
    const { status, body } = await shopper.patch('/me', { displayName });
    assert.deepEqual([status, body.error.code], [400, code]);
  }
  assert.equal((await shopper.get('/me')).body.displayName, 'Ada');
});
