import { resolveConfusablesTransformer, resolveLeetSpeakTransformer } from 'obscenity';

const LOOK_ALIKES = [resolveLeetSpeakTransformer(), resolveConfusablesTransformer()];
const MARKS = /[\p{M}\p{Default_Ignorable_Code_Point}]/gu;

/** The name with look-alike letters of any script made Latin. The library lacks the small capital F. */
function inLatin(name, transformers) {
  const letters = [...name.normalize('NFKD').replace(MARKS, '').replaceAll('ꜰ', 'F')];
  const resolve = (code) => transformers.reduce((result, { transform }) => transform(result), code);
  return String.fromCodePoint(...letters.map((letter) => resolve(letter.codePointAt(0))));
}

// "l" passes for a capital "I", and "rn" for "m".
const fold = (word) => word.toLowerCase().replaceAll('l', 'i').replaceAll('rn', 'm');
const anyOf = (words) => words.map(fold).join('|');

// The long titles are refused anywhere. The short ones only as words, since Stafford and Badminton hold them too.
const LONG_TITLES = new RegExp(anyOf(['skincareverif', 'formeruser', 'moderator', 'administrator']));
const SHORT_TITLES = anyOf(['staff', 'admin', 'admins', 'support', 'official', 'helpdesk', 'modteam']);
const TRIMMINGS = anyOf(['the', 'team', 'app', 'customer', 'member', 'skincare', 'verify', 'verified', 'sv']);
const TITLE = new RegExp(`^(${TRIMMINGS})*(${SHORT_TITLES})(${SHORT_TITLES}|${TRIMMINGS})*$`);

function holdsTitle(latin) {
  const words = latin.split(/\P{L}+|(?<=\p{Ll})(?=\p{Lu})/u);
  if (LONG_TITLES.test(fold(words.join('')))) return true;
  // Neighbouring words are also read joined, which catches "S t a f f".
  const runs = words.flatMap((_, first) =>
    words.slice(first).map((__, more) => words.slice(first, first + more + 1)),
  );
  return runs.some((run) => TITLE.test(fold(run.join(''))));
}

/** Whether a display name could be taken for our staff, the app, or a deleted account. */
export function posesAsStaff(name) {
  // This character makes what follows it read backwards, and no real name needs it.
  if (name.includes('\u202e')) return true;
  // A digit may be a letter in disguise ("Adm1n") or only a digit ("Admin1"), so the name is read both ways.
  return [LOOK_ALIKES, LOOK_ALIKES.slice(1)].some((transformers) => holdsTitle(inLatin(name, transformers)));
}
