import {firstCharacters, safeFileName} from '../../src/utils/text';

test.each([
  ['Oven 2', 'Oven 2.json'],
  ['Forno 2/3: più caldo', 'Forno 2_3_ più caldo.json'],
  ['../x', '_x.json'],
  ['-20 freezer', '-20 freezer.json'],
  ['two\nlines\u202e', 'two_lines_.json'],
  ['AUX', 'AUX_.json'],
  ['...', 'Sfiora.json'],
])('the name %j is shared as %j', (name, fileName) => {
  expect(safeFileName(name, 'json')).toBe(fileName);
});

test('shortening never cuts an emoji in half', () => {
  expect(firstCharacters('a🔥🔥', 2)).toBe('a🔥');
});
