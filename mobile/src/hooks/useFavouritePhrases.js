import xor from "lodash/xor";
import { useEffect, useState } from "react";

import { buildUserKey, readJson, writeJson } from "../store/storage";
import { showErrorToast } from "../store/toast";

import { useCurrentUser } from "./useSession";

/** The user's favourite phrase ids. They are stored on the phone only, until sign-out. */
export function useFavouritePhrases() {
  const storageKey = buildUserKey(useCurrentUser().id, "favourite-phrases");
  const [favouriteIds, setFavouriteIds] = useState([]);

  useEffect(() => {
    readJson(storageKey).then((storedIds) => setFavouriteIds(storedIds ?? []), showErrorToast);
  }, [storageKey]);

  async function toggleFavourite(phraseId) {
    const newIds = xor(favouriteIds, [phraseId]);
    setFavouriteIds(newIds);
    await writeJson(storageKey, newIds);
  }

  return { favouriteIds, toggleFavourite };
}
