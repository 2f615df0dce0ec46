import { createFakeFiles, createTextUri } from '../../../test/fakes/files';
import { createFileTransfer } from './fileTransfer';

const UPLOAD = {
  method: 'POST',
  path: '/files',
  sourceUri: createTextUri('content'),
  mimeType: 'text/csv',
} as const;

function createTransfer(status: number, body: string) {
  const files = createFakeFiles();
  const transport = jest.fn().mockResolvedValue({ status, body });
  const onUnauthorized = jest.fn();
  files.setTransport(transport);
  const transfer = createFileTransfer(files, 'https://api.example', {
    token: 'secret',
    onUnauthorized,
  });
  return { transfer, transport, onUnauthorized };
}

test('sends the file with the token and returns the JSON response', async () => {
  const { transfer, transport } = createTransfer(200, '{"id":"1"}');
  await expect(transfer.upload(UPLOAD)).resolves.toEqual({ id: '1' });
  expect(transport).toHaveBeenCalledWith({
    method: 'POST',
    url: 'https://api.example/files',
    headers: { Authorization: 'Bearer secret', 'Content-Type': 'text/csv' },
    body: 'content',
  });
});

test('keeps the status of a proxy error that is not JSON', async () => {
  const { transfer } = createTransfer(413, '<html>Too large</html>');
  await expect(transfer.upload(UPLOAD)).rejects.toMatchObject({ status: 413 });
});

test('reports a refused token', async () => {
  const body = '{"code":"unauthorized","message":"Expired"}';
  const { transfer, onUnauthorized } = createTransfer(401, body);
  await expect(transfer.upload(UPLOAD)).rejects.toThrow('Expired');
  expect(onUnauthorized).toHaveBeenCalledTimes(1);
});

test('rejects as offline when no response arrives', async () => {
  const { transfer, transport } = createTransfer(200, '');
  transport.mockRejectedValue(new Error('Connection reset'));
  await expect(
    transfer.download('/files/1', { userId: 'user', path: 'file' }),
  ).rejects.toMatchObject({ code: 'offline' });
});
