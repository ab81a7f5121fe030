import {modelFromDefinition} from '../../src/catalogue';

const definition = {
  groups: [
    {id: 'alarm3', order: 2, number: 3, parameters: [{id: 'alarm3Delay'}]},
    {id: 'regulation', order: 1, parameters: [{id: 'setpoint'}]},
  ],
};

test('groups follow their order, not their place in the file', () => {
  const {groups} = modelFromDefinition(definition);

  expect(groups.map(({id}) => id)).toEqual(['regulation', 'alarm3']);
});

test('parameters are listed group by group', () => {
  const {parameters} = modelFromDefinition(definition);

  expect(parameters.map(({id}) => id)).toEqual(['setpoint', 'alarm3Delay']);
});

test('a parameter of a repeated group carries its number', () => {
  const {parameterById} = modelFromDefinition(definition);

  expect(parameterById.get('alarm3Delay').number).toBe(3);
});
