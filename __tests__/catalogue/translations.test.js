import {models, stockConfigurations} from '../../src/catalogue';
import english from '../../src/locales/catalogue.en.json';
import italian from '../../src/locales/catalogue.it.json';

/** Turns nested translations into [dotted key, text] pairs. */
function flatten(tree, prefix = '') {
  return Object.entries(tree).flatMap(([name, child]) =>
    typeof child === 'string'
      ? [[prefix + name, child]]
      : flatten(child, `${prefix}${name}.`),
  );
}

const labelKeys = items => (items ?? []).map(item => item.labelKey);

function keysOfGroup(group) {
  return [
    group.labelKey,
    ...labelKeys(group.parameters),
    ...group.parameters.map(parameter => parameter.descKey),
    ...group.parameters.flatMap(parameter => labelKeys(parameter.options)),
  ];
}

const groups = models.flatMap(model => model.groups);
const usedKeys = [
  ...models.map(model => `model.${model.code}`),
  ...groups.flatMap(keysOfGroup),
  ...models.flatMap(model => labelKeys(model.logger?.channels)),
  ...stockConfigurations.map(stock => stock.nameKey),
];

describe.each([
  ['English', english],
  ['Italian', italian],
])('%s', (_language, translations) => {
  const texts = Object.fromEntries(flatten(translations));
  const showsNumber = key => texts[key].includes('{{number}}');

  test('has a text for every key of the catalogue', () => {
    const missing = usedKeys.filter(key => !texts[key]);

    expect(missing).toEqual([]);
  });

  test('has no text that the catalogue does not use', () => {
    const unused = Object.keys(texts).filter(key => !usedKeys.includes(key));

    expect(unused).toEqual([]);
  });

  test('every label of a repeated group shows its number', () => {
    const unnumbered = groups
      .filter(group => group.number)
      .flatMap(group => labelKeys([group, ...group.parameters]))
      .filter(key => !showsNumber(key));

    expect(unnumbered).toEqual([]);
  });

  test('no text asks for a number that its group lacks', () => {
    const numbered = groups
      .filter(group => !group.number)
      .flatMap(keysOfGroup)
      .filter(showsNumber);

    expect(numbered).toEqual([]);
  });

  test('option names are short enough for a row', () => {
    const tooLong = flatten(translations.option).filter(
      ([, text]) => text.length > 22,
    );

    expect(tooLong).toEqual([]);
  });
});

test.each(models)('$code has its English name as displayName', model => {
  expect(model.displayName).toBe(english.model[model.code]);
});
