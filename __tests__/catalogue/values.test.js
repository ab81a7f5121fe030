import {findModel, models, stockConfigurations} from '../../src/catalogue';

function accepts({min, max, scale, options}, value) {
  if (options) {
    return options.some(option => option.value === value);
  }
  const fitsScale = Number(value.toFixed(scale)) === value;
  return fitsScale && value >= min && value <= max;
}

function dependsOnItself(model, parameter) {
  const parentOf = child => model.parameterById.get(child.visibleIf?.paramId);
  const ancestors = new Set();
  let ancestor = parentOf(parameter);
  while (ancestor && !ancestors.has(ancestor)) {
    ancestors.add(ancestor);
    ancestor = parentOf(ancestor);
  }
  return ancestors.has(parameter);
}

describe.each(models)('$code', model => {
  const {parameters} = model;
  const conditional = parameters.filter(({visibleIf}) => visibleIf);
  const targetOf = ({visibleIf}) => model.parameterById.get(visibleIf.paramId);

  test('every default is a valid value', () => {
    const invalid = parameters.filter(each => !accepts(each, each.default));

    expect(invalid).toEqual([]);
  });

  test('both ends of every range are valid values', () => {
    const invalid = parameters.filter(
      each => !accepts(each, each.min) || !accepts(each, each.max),
    );

    expect(invalid).toEqual([]);
  });

  test('every visibleIf names an enum or a bool of the model', () => {
    const invalid = conditional.filter(
      each => !['enum', 'bool'].includes(targetOf(each)?.type),
    );

    expect(invalid).toEqual([]);
  });

  test('every visibleIf asks for a value that its target can take', () => {
    const neverShown = conditional.filter(
      each => !accepts(targetOf(each), each.visibleIf.equals),
    );

    expect(neverShown).toEqual([]);
  });

  test('no visibleIf chain forms a cycle', () => {
    const cyclic = conditional.filter(each => dependsOnItself(model, each));

    expect(cyclic).toEqual([]);
  });

  test('its first stock configuration is the factory settings', () => {
    const first = stockConfigurations.find(
      ({modelCode}) => modelCode === model.code,
    );

    expect(first.nameKey).toBe('stock.factory');
    expect(first.values).toEqual({});
  });
});

describe.each(stockConfigurations)('stock configuration $id', stock => {
  const model = findModel(stock.modelCode);
  const entries = Object.entries(stock.values);

  test('has an id of its own', () => {
    const namesakes = stockConfigurations.filter(({id}) => id === stock.id);

    expect(namesakes).toHaveLength(1);
  });

  test('is for a bundled model', () => {
    expect(model).toBeDefined();
  });

  test('names only parameters of its model', () => {
    const unknown = entries.filter(([id]) => !model.parameterById.has(id));

    expect(unknown).toEqual([]);
  });

  test('holds only valid values', () => {
    const invalid = entries.filter(
      ([id, value]) => !accepts(model.parameterById.get(id), value),
    );

    expect(invalid).toEqual([]);
  });

  test('lists only what differs from the defaults', () => {
    const needless = entries.filter(
      ([id, value]) => model.parameterById.get(id).default === value,
    );

    expect(needless).toEqual([]);
  });
});
