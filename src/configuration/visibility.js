import {toStored} from '../memory/values';

/** A parameter is also hidden while the one that it depends on is hidden. */
export function isVisible({model, values}, parameter) {
  if (!parameter.visibleIf) {
    return true;
  }
  const {paramId, equals} = parameter.visibleIf;
  const controller = model.parameterById.get(paramId);
  return (
    values[paramId] === toStored(controller, equals) &&
    isVisible({model, values}, controller)
  );
}
