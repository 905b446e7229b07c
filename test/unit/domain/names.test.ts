import { findByName, getNameById } from '@/domain/names';

const CAFE_VISITS = { id: 'cafe', name: 'Café visits' };

describe('findByName', () => {
  test.each([
    ['case', 'CAFÉ VISITS'],
    ['spacing', '  Café \u00A0visits '],
    ['Unicode normalization', 'Cafe\u0301 visits'],
  ])('ignores %s', (_description, name) => {
    expect(findByName([CAFE_VISITS], name)).toBe(CAFE_VISITS);
  });

  test('tells accented letters from plain ones', () => {
    expect(findByName([CAFE_VISITS], 'Cafe visits')).toBeUndefined();
  });
});

describe('getNameById', () => {
  test('falls back to a neutral name for a quarantined record', () => {
    expect(getNameById([CAFE_VISITS], 'missing')).toBe('Unnamed');
  });
});
