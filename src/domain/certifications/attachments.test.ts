import {
  findFileError,
  NO_ATTACHMENT,
  parseAttachment,
  toSharedFileName,
} from './attachments';

it.each([
  ['application/pdf', 20 * 1024 * 1024, null],
  ['application/pdf', 20 * 1024 * 1024 + 1, 'tooLarge'],
  ['image/heic', 0, 'empty'],
  ['image/svg+xml', 100, 'unsupported'],
])(
  'checks a file of type %s and %i bytes as %s',
  (mimeType, size, expected) => {
    expect(findFileError({ mimeType, size })).toBe(expected);
  },
);

it.each(['file:///certificate.pdf', '/attachments/../account'])(
  'ignores the attachment URI %s',
  (attachmentUri) => {
    const fields = { attachmentUri, attachmentType: 'application/pdf' };
    expect(parseAttachment({ ...NO_ATTACHMENT, ...fields })).toBeNull();
  },
);

it.each([
  ['ACLS card.PDF', 'ACLS card.pdf'],
  ['../a/b #1', '_a_b _1.pdf'],
  ['', 'attachment.pdf'],
])('shares the file "%s" as %s', (name, expected) => {
  expect(toSharedFileName(name, 'application/pdf')).toBe(expected);
});
