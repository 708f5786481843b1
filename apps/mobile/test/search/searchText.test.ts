import { getSearchTerms } from '../../src/search/searchText';

it('splits a query into terms without case and accents', () => {
  expect(getSearchTerms('  CAFÉ  Straße ')).toEqual(['cafe', 'strasse']);
});
