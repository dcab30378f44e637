import { html } from './html';

it.each([
  ['<&>"\'', '&#60;&#38;&#62;&#34;&#39;'],
  ['&amp;', '&#38;amp;'],
  ['2.5 t/m² “é”', '2.5 t/m² “é”'],
  [0, '0'],
  [false, ''],
  [null, ''],
  [undefined, ''],
  [['a', ['<', null]], 'a&#60;'],
])('renders %j as %p', (value, expected) => {
  expect(html`${value}`.markup).toBe(expected);
});

it('inserts a nested template without escaping it again', () => {
  expect(html`<p>${html`<b>${'&'}</b>`}</p>`.markup).toBe('<p><b>&#38;</b></p>');
});
