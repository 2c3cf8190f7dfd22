import { buildStoreLabelFileName, buildStoreLabelHtml } from '@/utils/storeLabel';

describe('buildStoreLabelHtml', () => {
  test('escapes markup in the store name', async () => {
    const html = await buildStoreLabelHtml({ name: '<b>Deli</b>', storeCode: 'A1' }, 'Corner');

    expect(html).toContain('<h1>&lt;b&gt;Deli&lt;/b&gt;</h1>');
    expect(html).not.toContain('<b>');
  });

  test('escapes markup in the organisation name', async () => {
    const html = await buildStoreLabelHtml({ name: 'Deli', storeCode: 'A1' }, '<i>Corner</i> & Co');

    expect(html).toContain('<p>&lt;i&gt;Corner&lt;/i&gt; &amp; Co</p>');
  });
});

describe('buildStoreLabelFileName', () => {
  test.each([
    ['Café Süd 🍊', 'Store label - Café Süd 🍊.pdf'],
    ['<b>Deli</b>', 'Store label - b Deli b.pdf'],
    ['Deli [2]', 'Store label - Deli 2.pdf'],
    ['../24/7', 'Store label - .. 24 7.pdf'],
    ["$& Tom's #1", "Store label - $& Tom's 1.pdf"],
  ])('makes one path segment of "%s"', (storeName, expectedFileName) => {
    expect(buildStoreLabelFileName(storeName)).toBe(expectedFileName);
  });

  test('stays within 255 bytes for the longest store name', () => {
    expect(Buffer.byteLength(buildStoreLabelFileName('🍊'.repeat(100)))).toBeLessThan(256);
  });
});
