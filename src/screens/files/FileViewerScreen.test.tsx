import { fireEvent, screen } from '@testing-library/react-native';
import { launchWithOpenDocument } from '@tests/support/documentActions';
import { createDocument } from '@tests/support/factories';
import { fillField, pressControl } from '@tests/support/userActions';
import { Platform } from 'react-native';

const PHOTO = createDocument({ title: 'The lake', mimeType: 'image/jpeg' });

async function openPdf() {
  const context = await launchWithOpenDocument(createDocument());
  await pressControl('View PDF');
  return context;
}

function failPdf(cause) {
  fireEvent(screen.UNSAFE_getByType('PdfViewer'), 'error', cause);
}

async function enterPassword(password) {
  await fillField('Password', password);
  await pressControl('Unlock');
}

test('reopens a locked PDF with the password exactly as entered', async () => {
  await openPdf();
  failPdf('locked');

  await enterPassword(' Elm 12');

  expect(screen.UNSAFE_getByType('PdfViewer').props.password).toBe(' Elm 12');
});

test('says when the password is wrong', async () => {
  await openPdf();
  failPdf('locked');
  await enterPassword('wrong');

  failPdf('locked');

  expect(screen.getByRole('alert')).toHaveTextContent(/did not open the file/);
});

test('discards the password when the viewer closes', async () => {
  await openPdf();
  failPdf('locked');
  await enterPassword('Elm 12');
  await pressControl('Back');

  await pressControl('View PDF');

  expect(screen.UNSAFE_getByType('PdfViewer').props.password).toBeUndefined();
});

test('hands an unreadable PDF to another app', async () => {
  const { sharing } = (await openPdf()).platform;
  failPdf('unreadable');

  await pressControl('Open in another app');

  const receivedFiles = Platform.OS === 'ios' ? sharing.sharedFiles : sharing.viewedFiles;
  expect(receivedFiles).toMatchObject([{ fileName: 'Death certificate.pdf' }]);
});

test('says when an image cannot be decoded', async () => {
  await launchWithOpenDocument(PHOTO);
  await pressControl('View full screen');

  fireEvent(screen.getByLabelText('The lake'), 'error', {
    nativeEvent: { error: 'decode failed' },
  });

  expect(screen.getByText('This file cannot be shown here')).toBeVisible();
});

test('says when the file is missing', async () => {
  const { files } = (await launchWithOpenDocument(PHOTO)).platform;
  await files.deleteFile(files.getPrivateUri(PHOTO.localPath));

  await pressControl('View full screen');

  expect(screen.getByText('This file is no longer on this phone')).toBeVisible();
});
