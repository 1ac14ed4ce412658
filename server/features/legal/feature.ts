import { LEGAL_PAGES, versionParams, type TermsChange } from '@voicematch/protocol';
import type { FastifyReply } from 'fastify';
import { LRUCache } from 'lru-cache';
import { Refusal } from '../../utils/refusal';
import type { Feature } from '../registry';
import { changesBetween } from './changes';
import { renderPage } from './page';
import { termsUrl } from './termsUrl';

const sendPage = (reply: FastifyReply, html: string): FastifyReply =>
  reply.type('text/html; charset=utf-8').header('cache-control', 'no-cache').send(html);

export const legalFeature: Feature = ({ route, http }, { db, legal, settings }) => {
  const config = { access: 'public' } as const;
  const current = renderPage(legal.texts.terms);

  async function termsText(version: string): Promise<string> {
    const kept = await db
      .selectFrom('termsTexts')
      .select('text')
      .where('version', '=', version)
      .executeTakeFirst();
    if (!kept) throw new Refusal('not_found', 'There is no such version of the terms.');
    return kept.text;
  }

  async function termsPage(version: string): Promise<string> {
    return version === legal.termsVersion ? current : renderPage(await termsText(version));
  }

  // After a change, every member asks for the same comparison.
  const comparisons = new LRUCache<string, TermsChange[], [string, string]>({
    max: 50,
    memoMethod: (_key, _stale, { context }) => changesBetween(...context),
  });

  route('GET /terms', async () => ({
    version: legal.termsVersion,
    url: termsUrl(legal.termsVersion),
    summary: legal.summary,
    operator: settings.operator,
    trial: !settings.publicUrl,
  }));
  route('GET /terms/:version', async ({ params }) => ({ html: await termsPage(params.version) }));
  route('GET /terms/:version/changes', async ({ caller, params: { version } }) => {
    const accepted = caller.termsVersion ?? version;
    const texts = await Promise.all([termsText(accepted), termsText(version)]);
    return { changes: comparisons.memo(`${accepted} ${version}`, { context: texts }) };
  });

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
