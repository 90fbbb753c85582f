import { exceedsByteCount, filterByQuery, validateName } from '../../src/lib/text';

describe('filterByQuery', () => {
  const TITLES = ['Café Blues', 'Don’t Stop', 'Waltz in B♭'];

  test.each([
    ['CAFE', 'Café Blues'],
    ['  blues   café ', 'Café Blues'],
    ["don't", 'Don’t Stop'],
    ['Bb', 'Waltz in B♭'],
  ])('matches %j to %s', (query, expectedTitle) => {
    expect(filterByQuery(TITLES, query, (title) => title)).toEqual([expectedTitle]);
  });
});

describe('validateName', () => {
  test('collapses whitespace', () => {
    expect(validateName('  My\u00A0 chord\n', 30)).toEqual({ name: 'My chord', errorMessage: null });
  });

  test.each(['', '   ', '\u200B'])('rejects the blank name %j', (text) => {
    expect(validateName(text, 30).errorMessage).toBe('Enter a name.');
  });

  test('counts a surrogate pair as one character', () => {
    expect(validateName('🎸'.repeat(30), 30).errorMessage).toBeNull();
  });
});

test('exceedsByteCount measures UTF-8 bytes, not characters', () => {
  expect([exceedsByteCount('abcd', 4), exceedsByteCount('♭♭', 4)]).toEqual([false, true]);
});
