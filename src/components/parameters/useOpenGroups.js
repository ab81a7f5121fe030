import {useCallback, useState} from 'react';

/** Groups start closed, and start open in the results of each search. */
export function useOpenGroups(query) {
  const [opened, setOpened] = useState([]);
  const [closedResults, setClosedResults] = useState([]);
  const [lastQuery, setLastQuery] = useState(query);
  if (query !== lastQuery) {
    setLastQuery(query);
    setClosedResults([]);
  }

  const setGroups = query ? setClosedResults : setOpened;
  const toggle = useCallback(
    group =>
      setGroups(groups =>
        groups.includes(group)
          ? groups.filter(each => each !== group)
          : [...groups, group],
      ),
    [setGroups],
  );
  const isOpen = group =>
    query ? !closedResults.includes(group) : opened.includes(group);
  return {isOpen, toggle};
}
