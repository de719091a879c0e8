import fc from 'fast-check';
import { encode } from 'html-entities';
import {
  createFakeNetwork,
  createStatusResponse,
} from '../../../../../../../test/fakes/fake-network';
import { getNextPageUrl, listSupportedFiles } from '../../../../domain/sources/source-entry';
import { createSourceTransport } from '../../http/source-transport';
import { opdsClient } from './opds-client';

const ORIGIN = 'https://nas.example';
const ACQUISITION = 'http://opds-spec.org/acquisition';
const PAGE_STREAM_LINK = '<link rel="http://vaemendis.net/opds-pse/stream" href="{pageNumber}"/>';

async function openCatalog(rootFeed: string, bodiesByPath: Record<string, string> = {}) {
  const { adapters, requests } = createFakeNetwork(({ url }) => {
    const body = { '/opds/': rootFeed, ...bodiesByPath }[url.slice(ORIGIN.length)];
    return body ? new Response(body) : createStatusResponse(404);
  });
  const credentials = { username: '', password: '', urlKeys: [], tokenKey: 'key' };
  const transport = createSourceTransport(adapters, { trustedUrl: ORIGIN, credentials });
  const page = await opdsClient.listPage(transport, { url: `${ORIGIN}/opds/` });
  return {
    ...page,
    async getSearchRequestUrl(query: string) {
      await opdsClient.searchEntries(transport, { url: page.searchUrl!, query });
      return requests.at(-1)!.url;
    },
  };
}

describe('OPDS 1.2', () => {
  it('reads a Calibre-Web entry and its OpenSearch description', async () => {
    const page = await openCatalog(
      `\ufeff<?xml version="1.0"?><feed xmlns="http://www.w3.org/2005/Atom">
        <link rel="search" href="osd" type="application/opensearchdescription+xml"/>
        <link rel="next" href="?offset=60&amp;sort=new"/>
        <entry><title>1984</title><id>urn:uuid:ABC</id>
          <author><name>Jane Austen &amp; Mary Shelley</name></author>
          <dcterms:language>eng</dcterms:language>
          <content type="xhtml"><div xmlns="http://www.w3.org/1999/xhtml">
            TAGS: Sea, To read<br/> SERIES: Tides [2.50]<br/><p>Salt &amp; <i>light</i>.</p></div></content>
          <link rel="${ACQUISITION}" href="download/7/mobi/" type="application/x-mobipocket-ebook"/>
          <link rel="${ACQUISITION}" href="download/7/pdf/" type="application/pdf"/>
          <link rel="${ACQUISITION}" href="download/7/epub/" type="application/epub+zip" length="9"/>
        </entry></feed>`,
      {
        '/opds/osd': `<OpenSearchDescription><Url type="text/html" template="/web?q={searchTerms}"/>
          <Url type="application/atom+xml" template="search/{searchTerms}?page={startPage?}"/></OpenSearchDescription>`,
      },
    );
    const [entry] = page.entries;
    expect(entry.fields).toMatchObject({
      title: '1984',
      authors: ['Jane Austen', 'Mary Shelley'],
      series: 'Tides',
      seriesIndex: 2.5,
      subjects: ['Sea', 'To read'],
      language: 'eng',
      description: 'Salt & light.',
    });
    expect(entry.files[0]).toMatchObject({ format: null, formatLabel: 'MOBI' });
    expect(listSupportedFiles(entry).map(({ originKey }) => originKey)).toEqual([
      'calibre:abc:epub',
      'calibre:abc:pdf',
    ]);
    expect(page.nextUrl).toBe(`${ORIGIN}/opds/?offset=60&sort=new`);
    expect(await page.getSearchRequestUrl('a/b #1')).toBe(
      `${ORIGIN}/opds/search/a%2Fb%20%231?page=`,
    );
  });

  it('takes a comic’s format from its URL, and offers no sample or purchase', async () => {
    const { entries } = await openCatalog(
      `<a:feed xmlns:a="http://www.w3.org/2005/Atom" xml:base="/v1/">
        <a:entry><a:title><![CDATA[Ebb & Flow]]></a:title>
          <a:content type="xhtml"><div><p>First issue.</p></div></a:content>
          <a:link rel="${ACQUISITION}" href="1/Ebb.cbr" type="application/x-rar-compressed; version=4"/></a:entry>
        <a:entry><a:title>For sale</a:title>
          <a:link rel="${ACQUISITION}/sample" href="2.epub" type="application/epub+zip"/>
          <a:link rel="${ACQUISITION}/buy" href="2" type="text/html"/></a:entry>
      </a:feed>`,
    );
    expect(entries).toMatchObject([
      {
        title: 'Ebb & Flow',
        fields: { description: 'First issue.' },
        files: [{ url: `${ORIGIN}/v1/1/Ebb.cbr`, format: 'cbr' }],
      },
      { title: 'For sale', files: [] },
    ]);
  });

  it('reads Kavita chapters in order, without progress icons or file details', async () => {
    const renderChapter = (title: string, chapterId: number, summary: string) =>
      `<entry><title>${title}</title><summary>File Type: zip - 1.25 MB${summary}</summary>
        <content type="text">application/zip</content>${PAGE_STREAM_LINK}
        <link rel="${ACQUISITION}/open-access" type="application/x-zip-compressed"
          href="series/1/volume/1/chapter/${chapterId}/download/Tides.zip"/></entry>`;
    const { entries } = await openCatalog(
      `<feed>${renderChapter('Continue Reading from: ◑ Tides - Issue #2', 2, '')}
        ${renderChapter('⬤ Tides - Issue #1', 1, '     Summary: Low water.')}
        ${renderChapter('◑ Tides - Issue #2', 2, '')}</feed>`,
    );
    expect(entries).toMatchObject([
      { fields: { title: 'Tides - Issue #1', description: 'Low water.' } },
      { fields: { title: 'Tides - Issue #2', description: '' }, files: [{ format: 'cbz' }] },
    ]);
  });

  it('reads a Komga RAR file as a comic, without file details', async () => {
    const { entries } = await openCatalog(
      `<feed><entry><title>Ebb</title><content>rar - 12.3 MiB\n\nLow water.</content>${PAGE_STREAM_LINK}
        <link rel="${ACQUISITION}" href="books/0A/file/Ebb.rar" type="application/x-rar-compressed; version=4"/>
      </entry></feed>`,
    );
    expect(entries).toMatchObject([
      { fields: { description: 'Low water.' }, files: [{ format: 'cbr' }] },
    ]);
  });

  it.each([
    ['download/7/cbz/', 'application/zip', 'cbz'],
    ['download/7/cbr/', 'application/octet-stream', 'cbr'],
    ['download/7/zip/', 'application/zip', null],
  ])('takes the format of %s as %s from the Calibre-Web path', async (href, mediaType, format) => {
    const { entries } = await openCatalog(
      `<feed><entry><title>Ebb</title><link rel="${ACQUISITION}" href="${href}" type="${mediaType}"/></entry></feed>`,
    );
    expect(entries[0].files[0].format).toBe(format);
  });

  it('keeps a title as text', async () => {
    const unit = fc.constantFrom(...'a0<>&"\'/é本', '<b>', ']]>', '</title>');
    await fc.assert(
      fc.asyncProperty(fc.string({ unit, minLength: 1 }), async (title) => {
        const { entries } = await openCatalog(
          `<feed><entry><title>${encode(title, { level: 'xml' })}</title><link rel="subsection" href="a"/></entry></feed>`,
        );
        expect(entries[0].title).toBe(title);
      }),
    );
  });

  it('ends paging when a page links to itself or repeats', async () => {
    const page = await openCatalog('<feed><link rel="next" href="/opds/"/></feed>');
    const endlessPage = { ...page, nextUrl: `${ORIGIN}/opds/?page=3` };
    expect(getNextPageUrl([page])).toBeUndefined();
    expect(getNextPageUrl([endlessPage])).toBe(endlessPage.nextUrl);
    expect(getNextPageUrl([page, endlessPage])).toBeUndefined();
  });
});

describe('OPDS 2.0', () => {
  it('reads groups, navigation, publications and a search template', async () => {
    const publication = {
      metadata: {
        title: { fr: 'Marées', en: 'Tides' },
        author: [{ name: 'Jules Verne' }, 'Mary Shelley'],
        belongsTo: { series: { name: 'Voyages', position: 3 } },
      },
      links: [{ rel: [ACQUISITION], href: '3/file', type: 'application/vnd.comicbook+zip' }],
      images: [
        { href: 'small', width: 100 },
        { href: 'large', width: 900 },
      ],
    };
    const page = await openCatalog(
      JSON.stringify({
        metadata: { title: 'Comics' },
        links: [{ rel: 'search', href: 'search{?query,title}', templated: true }],
        navigation: [{ title: 'Series', href: 'series' }],
        groups: [
          {
            metadata: { title: 'Latest' },
            links: [{ rel: 'self', href: 'latest' }],
            publications: [{ metadata: null }, publication],
          },
        ],
      }),
    );
    expect(page.entries).toMatchObject([
      { title: 'Series', directoryUrl: `${ORIGIN}/opds/series` },
      { title: 'Latest', directoryUrl: `${ORIGIN}/opds/latest` },
      {
        fields: { authors: ['Jules Verne', 'Mary Shelley'], series: 'Voyages', seriesIndex: 3 },
        files: [{ fileName: 'Tides.cbz', originKey: `url:${ORIGIN}/opds/3/file` }],
        coverUrl: `${ORIGIN}/opds/large`,
        thumbnailUrl: `${ORIGIN}/opds/small`,
      },
    ]);
    expect(await page.getSearchRequestUrl('a&b')).toBe(`${ORIGIN}/opds/search?query=a%26b`);
  });
});
