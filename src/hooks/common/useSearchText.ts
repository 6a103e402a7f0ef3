import { useState } from 'react';

import { useDebouncedState } from './useDebouncedState';

const SEARCH_DEBOUNCE_MS = 200;

interface SearchText {
  /** What the field shows. */
  inputText: string;
  /** `inputText`, trimmed, once typing has paused. */
  searchText: string;
  setInputText: (text: string) => void;
}

export function useSearchText(): SearchText {
  const [inputText, setInputText] = useState('');
  const [searchText, setSearchText] = useDebouncedState('', SEARCH_DEBOUNCE_MS);
  return {
    inputText,
    searchText,
    setInputText: (text) => {
      setInputText(text);
      setSearchText(text.trim());
    },
  };
}
