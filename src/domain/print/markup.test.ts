import { expect, test } from 'vitest';

import { markup } from './markup';

test('text is escaped once, however deep it is nested', () => {
  const name = markup`<i>${`<b>Zoë & "Jo's"</b>`}</i>`;
  expect(markup`<p>${[name, '<']}</p>`.html).toBe(
    '<p><i>&#60;b&#62;Zoë &#38; &#34;Jo&#39;s&#34;&#60;/b&#62;</i>&#60;</p>',
  );
});

test('a missing slot is left out, but a zero is kept', () => {
  expect(markup`${false}${undefined}${0}`.html).toBe('0');
});
