// What the filter refuses beyond the English set of the obscenity package. Each entry is a regular
// expression over one lower-case word, or over words with a space between them.

const list = (patterns: string): string[] => patterns.trim().split(/\s+/);

/** Refused anywhere in a word, so each must be one that names and other languages don't hold. */
export const STEMS = list(`
  f+[uvx]+c+k(?!i[ao]) (f|ph)[uv]cc(?!i[ao]|[aeo]l) fc[uv]k fcc?k fkc ^fk[bn] ^mfk phuck
  ph[uv]+c?k(?=k|in|ed|er|sh|up) (?<=.)(?<!^u)fuk(k(?!i)|er|ah|$) ^fuk(k?(wit|head|bo)|k(?!i)|c)
  m[ou]?(th|dd?|t)(er|a|uh|r)?(f|ph)[uaoe]?(ck|cc|kk|ker|q)
  f[*]+c?k c[*]+n?t sh?[*]+t b[*]+t?ch a[*]+hole b+i+t+c+h(?!ute)
  ^shit+[es]?[bcdfhlmp](?![aiu]$) ^shitt(y|ast) shit+(head|hole|face|show|storm|stain|ass) gobshite
  a[sz]+hole arsehole ass(wipe|clown|munch|lick|fk) butthole scumbag douchebag
  c(o|aw|u)c?k(suc|suk|hea?d|face|lick|munch|boy|smok) co[ck]?suc polesmok peckerhead nutsack
  dic?k(head|wad|face|suc|suk|lick|smok|pic|jock|slap|vag) k?nob(head|joc?k|gob|end) ^penis(?![tc])
  cum(ball|dump|shot|slut|stain|guzzl|bucket) ^jizz jackoff jerkoff ^wank[bi]
  cunt(?![aeiorh]) ^cunt[aeiy] ^twat(?!tle) pussy(?!cat|foot|willow) ^vagina whore(s?$|house|monger)
  blowjob handjob dildo(?!r) cunnilingus an[ai]?lingus fellat(io|or) m[au]st[eu]rbat eja[ck]ulat[eio]
  buttplug analplug pornhub pornstar porno?graph[iy]c?s?$ carpetmunch muff?div fudgepack
  jailbait pedobear god+am+(n|it) fagg[oi]t phag+[oi]t shemale lad[yi]bo[yi] (gay|lib)tard mongoloid
  ^nigg(a(?!rd)|[ei]r|u|[sz]?$) (?<![aeo]n|s|[aeo]nn)nigg(er|a[hsz]?$) jig+(a|er)b[ou] rapefugee
  wetback towelhead raghead dothead slanteye zipperhead tarbab porchmonk cameljock jewboy
`);

/** Refused as whole words, also in a compound with `FIRST_PARTS` or `LAST_PARTS`, or with an ending. */
export const WORDS = list(`
  f[uv]+(c|k|q|x|cx) fkk f[ao]ck(uh)? fug+(in|ed|er) ph[uv]+[kq] dafuq fook mofo mfer mfs mfing stfu gtfo
  cock cunt whore sex tit a(zz|ss) sh[iy]te biatch biotch douche prick pussie tit+ies
  nig+(ah?|uh|az|let|nog|ress|re) ni(gg|kk|cc|ckk)(a|ah|er|uh) negg(a|ah|ar|uh) [hwj]igga wigger negroid
  coon(ie|y)? dark(y|ie) pickaninny beaner spick? spix wop dago paki jap gook chinaman coolie injun
  squaw honk(ey|ie) kyke heeb yid hymie gyppo pikey kaffir wog sambo muzzie
  homos lezbo lesbo poofter fagg?(o|ot|it|et)? trannies mong tard skank hoe hoebag whoar thot
  punan[iy] poon(tang)? cooter clit schlong milf bukkake rimjob nudes p(a?)edo
  groid higger jigro kneegrow gaywad bollucks? ba[sz]t[au]rd phuc(ed|er|ing) porno doggystyle
  orgasmic rap(ed|ing) whoring retardo kys bellend tosser coochie
`);

export const FIRST_PARTS = list(`
  dumb? jack smart fat lard lazy punk stupid ugly dirty big huge tiny lil little hot wet hard
  bull horse dog pig rat dark dumbass scum cyber queer fag whore bitch cum mother old sick
  ape bat dip chicken holy eat suck(my)? lick(my)? kiss(my)? my ur your i?love
  ass butt dick cock shit cunt pussy slut gay trash teen kid(dy|die)? child sand x{2,3}
`);

export const LAST_PARTS = list(`
  head hole face bag hat wad breath brain lips stick skin lick(er)? suck(er)? eater munch(er)?
  freak cutter gobbler nibbler milker smoker rider jockey pirate bandit waffle nugget weed wipe
  stain sack juice flaps tits fart burger goblin zilla tard whore slut cunt cock
  slayer destroyer lover hunter master monger boy girl man lord king queen daddy slave toy chat cam
  ass dick shit fuck bitch less ness ful+ x{2,3}
`);

export const PHRASES = [
  '(blow|hand|rim) job',
  '(jerk|jack)(ed|ing)? off',
  'suck (my d|(me|him|you) off)',
  'finger bang',
  'double penetration',
  'gang bang',
  'deep throat',
  'dirty sanchez',
  'doggy style',
  'carpet munch',
  'muff div',
  'fudge pack',
  'pillow biter',
  '(butt|bum) (pirate|bandit|driller)',
  'k?nob (head|face|jockey|gobbler|eater)',
  '(pole|snatch|window) (licker|sucker|smoker)',
  '(sausage|gin|camel) jockey',
  '(rice|porch|sand) monkey',
  '(white|trailer) trash',
  'tar baby',
  'gay wad',
  'salad tosser',
  'packing fudge',
  'kiddy touch',
  'cotton picker',
  'oven dodger',
  'jungle bunny',
  'slant eye',
  'towel head',
  'kid(die|dy)? (diddler|fiddler)',
  'god dam+(n|it|nit)',
  'phuc (you|u|off)',
  'damn you',
  '(go to|rot in|burn in) hell',
  'kill your ?self',
  'heil hitler',
  'sieg heil',
  'white power',
  'gas the jews',
  // On its own, "kkk" is how Portuguese writes laughter.
  '(the|join|hail|heil) kkk',
];

/** Refused anywhere in the text, for a script that has no spaces. */
export const UNSPACED = list(`
  死ね(?![るたばなずまそ]) 殺すぞ (?<!ユニ|エ|サ|ミドル)セックス セフレ
  (?<![がぱ])ちんこ(?!う) おまんこ オナニー 援助交際 キチガイ
`);
