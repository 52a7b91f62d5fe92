import { detectFileType } from './fileTypes';

test.each([
  ['%PDF-1.7', 'application/pdf', 'pdf'],
  ['\xFF\xD8\xFF\xE1', 'image/jpeg', 'jpg'],
  ['\x89PNG\r\n', 'image/png', 'png'],
  ['RIFF\n\0\0\0WEBP', 'image/webp', 'webp'],
  ['\0\0\0\x18ftypheic', 'image/heic', 'heic'],
])('trusts the signature %j over the reported type', (signature, mimeType, extension) => {
  const reported = { name: 'Notes.txt', mimeType: 'text/plain' };

  expect(detectFileType(Buffer.from(signature, 'latin1'), reported)).toEqual({
    mimeType,
    extension,
  });
});

test.each([
  ['Eulogy', 'Text/Plain; charset=utf-8', 'text/plain', 'txt'],
  ['Eulogy.DOC ', null, 'application/msword', 'doc'],
  ['Eulogy.rtf', 'application/octet-stream', 'application/rtf', 'rtf'],
  ['Hymn.m4a', 'audio/mp4', 'audio/mp4', 'm4a'],
  ['Policy v1.2/44', 'unknown', 'application/octet-stream', 'bin'],
  ['遺言.文書', null, 'application/octet-stream', 'bin'],
  [null, null, 'application/octet-stream', 'bin'],
])('with no signature, reads %j of type %j as %s', (name, reportedType, mimeType, extension) => {
  const fileType = detectFileType(Buffer.from('text'), { name, mimeType: reportedType });

  expect(fileType).toEqual({ mimeType, extension });
});
