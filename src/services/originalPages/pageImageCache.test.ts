import { createFakeFiles } from '../../../test/fakes/files';
import { createFileTransfer } from '../api/fileTransfer';
import { PageImageCache } from './pageImageCache';

function createCache() {
  const files = createFakeFiles();
  const transport = jest.fn(async ({ url }: { url: string }) => ({
    status: url.endsWith('retired') ? 404 : 200,
    body: 'image',
  }));
  files.setTransport(transport);
  const transfer = createFileTransfer(files, '', {
    token: 'token',
    onUnauthorized() {},
  });
  const cache = new PageImageCache(files, transfer, 'user');
  const reconcile = (...fileIds: string[]) =>
    cache.reconcile(new Set(fileIds), new AbortController().signal);
  return { cache, transport, reconcile };
}

test('downloads each image once', async () => {
  const { cache, transport, reconcile } = createCache();
  await Promise.all([reconcile('a', 'b'), cache.loadUri('a')]);
  await reconcile('a', 'b');
  expect(transport).toHaveBeenCalledTimes(2);
});

test('deletes an image that no protocol refers to', async () => {
  const { cache, reconcile } = createCache();
  await reconcile('a', 'b');
  await reconcile('b');
  expect(cache.findUri('a')).toBeUndefined();
  expect(cache.findUri('b')).toBeDefined();
});

test('keeps an image until it is released', async () => {
  const { cache, reconcile } = createCache();
  const release = cache.retain('draft');
  await cache.loadUri('draft');
  await reconcile();
  expect(cache.findUri('draft')).toBeDefined();
  release();
  await reconcile();
  expect(cache.findUri('draft')).toBeUndefined();
});

test('continues past images that the server no longer shows', async () => {
  const { cache, reconcile } = createCache();
  await reconcile('a', '1-retired', '2-retired', '3-retired');
  expect(cache.findUri('a')).toBeDefined();
});

test('stops requesting images when the server is unreachable', async () => {
  const { transport, reconcile } = createCache();
  transport.mockRejectedValue(new Error('Connection refused'));
  await expect(reconcile(...'abcdefgh')).rejects.toMatchObject({
    code: 'offline',
  });
  expect(transport).toHaveBeenCalledTimes(3);
});
