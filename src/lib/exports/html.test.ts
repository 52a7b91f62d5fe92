import { html } from './html';

test('escapes text', () => {
  expect(html`${'<b>"Ben" & \'Jo\''}`.markup).toBe('&lt;b&gt;&quot;Ben&quot; &amp; &#39;Jo&#39;');
});

test('escapes nested markup only once', () => {
  expect(html`${html`<i>${'&'}</i>`}`.markup).toBe('<i>&amp;</i>');
});

test('escapes text in nested arrays', () => {
  expect(html`${['<', ['>']]}`.markup).toBe('&lt;&gt;');
});

test('omits null but keeps zero', () => {
  expect(html`${null}${0}`.markup).toBe('0');
});
