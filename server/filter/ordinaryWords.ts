// Where a listed word is harmless. Each entry is a regular expression, as in wordLists.ts.
import { cat, dan, deu, fra, lat, nld, nob, por, ron, spa, swe, tgl, vie } from 'stopword';

/** Whole words that pass, although they look like a listed word or one with an ending. */
export const ORDINARY = [
  '.anal.*|annals?|anale',
  'ass(e|er|y|ess|ez|assins?)',
  'battit',
  'bestial',
  'booby',
  'chink(ed|ing)',
  'cock(y|ed|ers?|ing)',
  'cum(e|er|in|ming?s)',
  'dick(e|er|ey|ie|y)s?',
  'f[ao]cken?|f[ei]ck.*',
  'fag(e|in|er)',
  'fooke',
  'fu(s|z|es|y)?',
  'hoe(d|ing|in|ness)',
  'jap(es?|ed|ing)',
  'mong(er|e)s?',
  'prick(ed|ing|er)',
  'rapp.*',
  'scat.*',
  'sex(y|es|ed|less|e)',
  'spic(e|es|ed|er|ing|y)',
  'squawk.*',
  'tard(y|e|es|er|ed)',
  'tiit',
  'tit(t?(e|er|ers|in|en|ed|ing)|t|y)',
  'uranus',
];

/** Beginnings that an accent makes into another word, not into a disguise: "phúc" is not "phuc". */
export const OTHER_WITH_ACCENT =
  'anal ass bich cum fag hoe mong nig paki pedo phuc rape sex tard tit turd wog yid'.split(' ');

/** Names and idioms. */
export const ORDINARY_PHRASES = [
  'cum laude',
  '(moby|philip k|spotted) dick',
  '(dick )?van dyke',
  'maine coons?',
  '(same|opposite) sex',
  'sex (education|and the city)',
  'chinks? (of light|in (the|my|your|his|her|its|our|their) armou?r)',
  '(blue|coal) tits?',
  'tit for tat',
  'spick? and span',
  '(oil ?seed rape|rape (seed|oil|fields?))',
  '(finger|pin|needle|skin|thorns?) pricks?',
  'pricks? (the|my|your|his|her|its|up|of|test)',
  '((garden|dutch|with a|and a|rake and) hoes?|hoe the)',
  'rio negro',
  'hanh phuc',
];

/** People's names. They pass when written as names are, with one capital. */
export const NAMES = ['Bich', 'Dykes', 'Hoe', 'Kike', 'Mong', 'Phuc', 'Poon', 'Semen', 'Wiggers'];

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
    hoe: { languages: [nld], mild: true },
    mong: { languages: [vie, tgl], mild: true },
    negro: { languages: [spa, por], mild: true },
    paki: { languages: [tgl] },
    pedo: { languages: [spa] },
    phuc: { languages: [vie], mild: true },
    prick: { languages: [swe] },
    retard: { languages: [fra, cat] },
    sex: { languages: [swe] },
    slut: { languages: [swe, dan] },
    tard: { languages: [fra, cat], mild: true },
    wog: { languages: [deu] },
  }),
);
