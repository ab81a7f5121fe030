import DSP960 from './models/DSP960.json';
import FRG320 from './models/FRG320.json';
import PID480 from './models/PID480.json';
import TMC720 from './models/TMC720.json';
import DSP960Stock from './stock/DSP960.json';
import FRG320Stock from './stock/FRG320.json';
import PID480Stock from './stock/PID480.json';
import TMC720Stock from './stock/TMC720.json';

/**
 * A model is its bundled definition with the groups in order, plus all its
 * parameters as one list and by id. Each parameter of a repeated group, such
 * as alarm 2, carries the group's number for its label.
 */
export function modelFromDefinition(definition) {
  const groups = definition.groups
    .map(group => ({
      ...group,
      parameters: group.parameters.map(parameter => ({
        ...parameter,
        number: group.number,
      })),
    }))
    .sort((a, b) => a.order - b.order);
  const parameters = groups.flatMap(group => group.parameters);
  const parameterById = new Map(parameters.map(each => [each.id, each]));
  return {...definition, groups, parameters, parameterById};
}

export const models = [PID480, FRG320, TMC720, DSP960].map(modelFromDefinition);

export const stockConfigurations = [
  ...PID480Stock,
  ...FRG320Stock,
  ...TMC720Stock,
  ...DSP960Stock,
];

export function findModel(code) {
  return models.find(model => model.code === code);
}
