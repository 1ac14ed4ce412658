import { HOUR, routes } from '@voicematch/protocol';
import { Readable } from 'node:stream';
import type { Feature } from '../registry';
import { ownData, type Section } from './ownData';

const TIME_FIELD = /^(at|since|until)$|At$|Until$/;

/** Times are written as dates, since people read this file too. */
function toJson(value: unknown): string {
  return JSON.stringify(value ?? null, (name, field: unknown) =>
    typeof field === 'number' && TIME_FIELD.test(name) ? new Date(field).toISOString() : field,
  );
}

async function* writeList(pages: AsyncIterable<object[]>): AsyncGenerator<string> {
  let separator = '';
  yield '[';
  for await (const rows of pages) {
    yield `${separator}\n${rows.map(toJson).join(',\n')}`;
    separator = ',';
  }
  yield ']';
}

async function* writeDocument(
  now: number,
  sections: Record<string, Section>,
): AsyncGenerator<string> {
  yield `{"madeAt":"${new Date(now).toISOString()}"`;
  for (const [name, section] of Object.entries(sections)) {
    yield `,\n"${name}":`;
    if (typeof section === 'function') yield toJson(await section());
    else yield* writeList(section);
  }
  yield '}\n';
}

/** "Download my data". It is streamed, so a long history takes no more memory than a short one. */
export const downloadFeature: Feature = ({ http }, { db, clock, rateLimit }) => {
  const downloads = rateLimit({
    name: 'downloads',
    max: 5,
    perMs: HOUR,
    message: "You've downloaded your data several times. Try again in an hour.",
  });

  const { summary } = routes['GET /me/data'];
  http.get('/me/data', { schema: { summary } }, async ({ caller }, reply) => {
    await downloads.take(caller.userId);
    const document = writeDocument(clock.now(), ownData(db, caller.userId));
    return reply
      .type('application/json; charset=utf-8')
      .header('content-disposition', 'attachment; filename="voice-match-data.json"')
      .send(Readable.from(document, { objectMode: false }));
  });
};
