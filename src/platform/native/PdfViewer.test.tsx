import '@tests/support/nativeModules/reactNativeModules';

import { fireEvent, render, screen } from '@testing-library/react-native';

import { PdfViewer } from './PdfViewer';

const PDF_URI = 'file:///mock/document/will.pdf';

function getNativeView() {
  return screen.UNSAFE_getByType('RNPDFPdfView');
}

test('passes the path and the password to the native view', () => {
  render(<PdfViewer uri={PDF_URI} password="secret" onError={jest.fn()} />);

  expect(getNativeView().props).toMatchObject({
    path: '/mock/document/will.pdf',
    password: 'secret',
  });
});

test('mounts a new native view when the password changes', () => {
  render(<PdfViewer uri={PDF_URI} onError={jest.fn()} />);
  const firstView = getNativeView();

  screen.rerender(<PdfViewer uri={PDF_URI} password="secret" onError={jest.fn()} />);

  expect(getNativeView() === firstView).toBe(false);
});

test.each([
  ['Password required or incorrect password.', 'locked'],
  ['Load pdf failed. path=/mock/document/will.pdf', 'unreadable'],
])('reports %j as %s', (message, expectedCause) => {
  const onError = jest.fn();
  render(<PdfViewer uri={PDF_URI} onError={onError} />);

  fireEvent(getNativeView(), 'change', { nativeEvent: { message: `error|${message}` } });

  expect(onError).toHaveBeenCalledWith(expectedCause);
});
