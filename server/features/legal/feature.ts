import { LEGAL_PAGES, versionParams } from '@voicematch/protocol';
import type { FastifyReply } from 'fastify';
import { Refusal } from '../../utils/refusal';
import type { Feature } from '../registry';
import { renderPage } from './page';
import { termsUrl } from './termsUrl';

const sendPage = (reply: FastifyReply, html: string): FastifyReply =>
  reply.type('text/html; charset=utf-8').header('cache-control', 'no-cache').send(html);

export const legalFeature: Feature = ({ route, http }, { db, legal, settings }) => {
  const config = { access: 'public' } as const;
  const current = renderPage(legal.texts.terms);

  async function termsPage(version: string): Promise<string> {
    if (version === legal.termsVersion) return current;
    const kept = await db
      .selectFrom('termsTexts')
      .select('text')
      .where('version', '=', version)
      .executeTakeFirst();
    if (!kept) throw new Refusal('not_found', 'There is no such version of the terms.');
    return renderPage(kept.text);
  }

  route('GET /terms', async () => ({
    version: legal.termsVersion,
    url: termsUrl(legal.termsVersion),
    summary: legal.summary,
    operator: settings.operator,
  }));
  route('GET /terms/:version', async ({ params }) => ({ html: await termsPage(params.version) }));

  for (const name of LEGAL_PAGES) {
    const html = renderPage(legal.texts[name]);
    http.get(`/legal/${name}`, { config }, (_request, reply) => sendPage(reply, html));
  }
  http.get<{ Params: { version: string } }>(
    termsUrl(':version'),
    { config, schema: { params: versionParams } },
    async ({ params }, reply) => sendPage(reply, await termsPage(params.version)),
  );
};
