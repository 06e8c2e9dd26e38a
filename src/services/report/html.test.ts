import { html } from './html';

test('text is escaped in content and in attributes', () => {
  const text = `<b>"Dot" & 'Pip'`;
  const escaped = '&lt;b&gt;&quot;Dot&quot; &amp; &#39;Pip&#39;';

  expect(String(html`<p title="${text}">${text}</p>`)).toBe(
    `<p title="${escaped}">${escaped}</p>`,
  );
});

test('nested markup is escaped once', () => {
  expect(String(html`<p>${[html`<b>${'&'}</b>`, '&']}</p>`)).toBe(
    '<p><b>&amp;</b>&amp;</p>',
  );
});

test('false and null render nothing, and zero renders', () => {
  expect(String(html`${false}${null}${0}`)).toBe('0');
});
