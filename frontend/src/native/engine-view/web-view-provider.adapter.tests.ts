import { createNativeWebViewProvider } from './web-view-provider.adapter';

const getPackage = (info) =>
  createNativeWebViewProvider(info && { getInfo: async () => info }).getInstalledPackage();

test('reports the Chromium version, and the store page of the providing package', async () => {
  const userAgent =
    'Mozilla/5.0 (Linux; Android 9; wv) AppleWebKit/537.36 (KHTML, like Gecko) Version/4.0 Chrome/74.0.3729.185 Mobile Safari/537.36';
  expect(await getPackage({ userAgent, packageName: 'com.android.chrome' })).toEqual({
    chromiumVersion: 74,
    updateUrl: 'https://play.google.com/store/apps/details?id=com.android.chrome',
  });
});

test('reports no package on iOS, or for an unknown user agent', async () => {
  expect(await getPackage(null)).toBeNull();
  expect(await getPackage({ userAgent: 'Mozilla/5.0', packageName: null })).toBeNull();
});
