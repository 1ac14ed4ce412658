// Where a listed word is harmless. Each entry is a regular expression, as in wordLists.ts.
import { cat, dan, deu, fra, lat, nld, nob, por, ron, spa, swe, tgl, vie } from 'stopword';

/** Whole words that pass, although they look like a listed word or one with an ending. */
export const ORDINARY = [
  '.ana[lł].*|annals?|anale',
  'ass(e|er|y|ess|ez|assine?s?)',
  'battit',
  'bestial',
  'booby',
  'chink(ed|ing)',
  'cock(y|ed|ers?|ing)',
  'cum(e|er|in|ming?s)',
  'dick(e|er|ey|ie|y)s?',
  'f[ao]cken?|f[ei]ck.*',
  'fag(e|in|er|y)',
  'fooke',
  'fu(s|z|es|y)?',
  'hoe(d|ing|in|ness)',
  'jap(es?|ed|ing)',
  'kys.+',
  'mong(er|e)s?',
  'prick(ed|ing|er)',
  'rap(p.*|ee)',
  'scat.*',
  'sex(y|es|ed|less|e)',
  'spic(e|es|ed|er|ing?|y)',
  'squawk.*',
  'tard(y|e|es|er|ed)',
  'tiit',
  'tit(t?(e|er|ers|in|en|ed|ing)|t|y)',
  'turde',
  'uranus',
];

/** Beginnings that an accent makes into another word, not into a disguise: "phúc" is not "phuc". */
export const OTHER_WITH_ACCENT =
  'anal ass bich cum dark fag hoe mong nig paki pedo rape sex tard thot tit turd wog yid'.split(
    ' ',
  );

/** Names and idioms. */
export const ORDINARY_PHRASES = [
  'cum laude',
  '(moby|philip k|spotted) dick',
  '(dick )?van dyke',
  'maine coons?',
  '(same|opposite) sex',
  'sex (ed|education|pistols|and the city)',
  'chinks? (of light|in (the|my|your|his|her|its|our|their) armou?r)',
  '(blue|coal) tits?',
  'tit for tat',
  'spick? and span',
  '(oil ?seed rape|rape (seed|oil|fields?))',
  '(finger|pin|needle|skin|thorns?) pricks?',
  'pricks? (the|my|your|his|her|its|up|of|test)',
  '((garden|dutch|with a|and a|rake and) hoes?|hoe the)',
  'rio negro',
  'doo wop',
  'pussy willows?',
];

/** People's names. They pass with one capital, and with no article or insult before them. */
export const NAMES = ['Bich', 'Dykes', 'Hoe', 'Kike', 'Mong', 'Poon', 'Semen', 'Wiggers'];

interface Homograph {
  /** The commonest words of the languages in which it is an everyday word. */
  languages: string[][];
  /** Whether it also passes when the other words favour neither language. */
  mild?: true;
}

/** Listed words that are everyday words in another language. */
export const HOMOGRAPHS = new Map(
  Object.entries<Homograph>({
    abo: { languages: [deu, tgl], mild: true },
    bich: { languages: [vie], mild: true },
    cum: { languages: [ron, lat] },
    dick: { languages: [deu] },
    douche: { languages: [fra, nld], mild: true },
    fack: { languages: [swe] },
    fag: { languages: [dan, nob] },
    faget: { languages: [dan, nob] },
    hoe: { languages: [nld], mild: true },
    kys: { languages: [dan] },
    mong: { languages: [vie, tgl], mild: true },
    negro: { languages: [spa, por], mild: true },
    paki: { languages: [tgl] },
    pedo: { languages: [spa] },
    prick: { languages: [swe] },
    retard: { languages: [fra, cat] },
    sex: { languages: [swe] },
    slut: { languages: [swe, dan] },
    slutter: { languages: [dan, nob] },
    tard: { languages: [fra, cat], mild: true },
    tit: { languages: [dan] },
    tosser: { languages: [dan] },
    wog: { languages: [deu] },
  }),
);
