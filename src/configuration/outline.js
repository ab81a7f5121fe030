import {isVisible} from './visibility';

/**
 * The Parameters list, flat: each group that has something to show, followed
 * by its parameters if it is open. `matchingIds` is null when not searching.
 */
export function outline(configuration, matchingIds, isGroupOpen) {
  const {model, dirty, openFaults} = configuration;
  const isShown = parameter =>
    (!matchingIds || matchingIds.has(parameter.id)) &&
    isVisible(configuration, parameter);

  return model.groups.flatMap(group => {
    const shown = group.parameters.filter(isShown);
    if (shown.length === 0) {
      return [];
    }
    const countIn = ids =>
      group.parameters.filter(({id}) => ids.has(id)).length;
    const heading = {
      key: `group ${group.id}`,
      group,
      isOpen: isGroupOpen(group),
      editedCount: countIn(dirty),
      faultCount: countIn(openFaults),
    };
    const rows = heading.isOpen ? shown : [];
    return [
      heading,
      ...rows.map(parameter => ({key: parameter.id, parameter})),
    ];
  });
}
