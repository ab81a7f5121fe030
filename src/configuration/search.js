const COMBINING_ACCENTS = /[\u0300-\u036f]/g;

function fold(text) {
  return text.normalize('NFD').replace(COMBINING_ACCENTS, '').toLowerCase();
}

/**
 * Gives a function from a query to the ids of the parameters whose code and
 * label hold all its words, whatever their case and accents.
 */
export function createSearch(parameters, labelOf) {
  const entries = parameters.map(parameter => ({
    id: parameter.id,
    text: fold(`${parameter.code} ${labelOf(parameter)}`),
  }));

  return query => {
    const words = fold(query).split(/\s+/);
    const found = entries.filter(({text}) =>
      words.every(word => text.includes(word)),
    );
    return new Set(found.map(({id}) => id));
  };
}
