import type { FastifyInstance, FastifyReply } from 'fastify';
import { escapeXml } from '../file-builders/build-epub';
import type { SampleFile } from '../sample-library/sample-file';

const PAGE_SIZE = 10;
const FEED_MEDIA_TYPE = 'application/atom+xml;profile=opds-catalog';
const MEDIA_TYPES = {
  epub: 'application/epub+zip',
  pdf: 'application/pdf',
  cbz: 'application/vnd.comicbook+zip',
  cbr: 'application/vnd.comicbook-rar',
  txt: 'text/plain',
};

type FeedQuery = Partial<Record<'directory' | 'series' | 'query' | 'offset', string>>;

function renderLink(relation: string, href: string, mediaType = FEED_MEDIA_TYPE): string {
  return `<link rel="${relation}" href="${escapeXml(href)}" type="${mediaType}"/>`;
}

function renderNavigation(title: string, href: string): string {
  return `<entry><id>${escapeXml(href)}</id><title>${escapeXml(title)}</title>${renderLink('subsection', href)}</entry>`;
}

function renderPublication(prefix: string, file: SampleFile): string {
  const { title, authors, series, subjects, description = '', format, content } = file;
  const href = `${prefix}/files/${encodeURIComponent(file.fileName)}`;
  return [
    `<entry><id>${href}</id><title>${escapeXml(title)}</title>`,
    ...authors.map((name) => `<author><name>${escapeXml(name)}</name></author>`),
    ...subjects.map((term) => `<category term="${escapeXml(term)}"/>`),
    series && `<schema:Series name="${escapeXml(series.name)}" position="${series.index}"/>`,
    `<summary>${escapeXml(description)}</summary>`,
    file.coverJpeg && renderLink('http://opds-spec.org/image', `${href}/cover`, 'image/jpeg'),
    `<link rel="http://opds-spec.org/acquisition" href="${href}/content" type="${MEDIA_TYPES[format]}" length="${content.length}"/></entry>`,
  ].join('');
}

/** A paged OPDS 1.2 catalogue with search. */
export async function registerOpdsRoutes(
  server: FastifyInstance,
  { loadFiles }: { loadFiles: () => Promise<SampleFile[]> },
): Promise<void> {
  const { prefix } = server;
  const getFeedHref = (query: FeedQuery): string => `${prefix}/files?${new URLSearchParams(query)}`;
  const sendFeed = (reply: FastifyReply, elements: string[]): FastifyReply =>
    reply
      .type(FEED_MEDIA_TYPE)
      .send(
        [
          '<feed xmlns="http://www.w3.org/2005/Atom" xmlns:schema="http://schema.org/"><title>Sample library</title>',
          renderLink('start', prefix),
          renderLink('search', `${prefix}/files?query={searchTerms}`),
          ...elements,
          '</feed>',
        ].join('\n'),
      );

  server.get('/', async (_request, reply) => {
    const directoryNames = new Set((await loadFiles()).map((file) => file.directoryName).sort());
    return sendFeed(reply, [
      ...[...directoryNames].map((directory) =>
        renderNavigation(directory, getFeedHref({ directory })),
      ),
      renderNavigation('Series', `${prefix}/series`),
    ]);
  });
  server.get('/series', async (_request, reply) => {
    const seriesNames = new Set((await loadFiles()).flatMap(({ series }) => series?.name ?? []));
    return sendFeed(
      reply,
      [...seriesNames].map((series) => renderNavigation(series, getFeedHref({ series }))),
    );
  });
  server.get<{ Querystring: FeedQuery }>('/files', async (request, reply) => {
    const { directory, series, query = '', offset = '0' } = request.query;
    const files = (await loadFiles()).filter(
      (file) =>
        (!directory || file.directoryName === directory) &&
        (!series || file.series?.name === series) &&
        [file.title, ...file.authors].join(' ').toLowerCase().includes(query.toLowerCase()),
    );
    const endIndex = Number(offset) + PAGE_SIZE;
    const nextHref = getFeedHref({ ...request.query, offset: String(endIndex) });
    return sendFeed(reply, [
      endIndex < files.length ? renderLink('next', nextHref) : '',
      ...files.slice(Number(offset), endIndex).map((file) => renderPublication(prefix, file)),
    ]);
  });
  server.get<{ Params: { fileName: string; part: string } }>(
    '/files/:fileName/:part',
    async ({ params }, reply) => {
      const file = (await loadFiles()).find(({ fileName }) => fileName === params.fileName);
      const content = params.part === 'cover' ? file?.coverJpeg : file?.content;
      return content ? Buffer.from(content) : reply.code(404).send();
    },
  );
}
