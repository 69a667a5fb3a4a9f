import { useEffect, useState } from "react";

const DEBOUNCE_DELAY_MS = 200;

/** Returns the trimmed, debounced search term, and the `value` and `onChange` props of its SearchInput. */
export function useSearch() {
  const [text, setText] = useState("");
  const [search, setSearch] = useState("");

  useEffect(() => {
    const timer = setTimeout(() => setSearch(text.trim()), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [text]);

  return [search, { value: text, onChange: setText }];
}
