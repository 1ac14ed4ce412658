import pLimit from 'p-limit';

/** Runs password hashes and image decodings, two at a time in all, so that matching keeps a core. */
export const heavyWork = pLimit(2);
