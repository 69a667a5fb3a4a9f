import { useState } from "react";

import { createRosterImport, createRosterPreview } from "../api/rosters";
import { refetchAfterWrite } from "../store/onlineWrites";
import { getErrorMessage } from "../utils/errors";

import { buildFileForm, pickDocument } from "./useFiles";

// Phones label CSV files inconsistently, and the server explains any type that it cannot read.
const ROSTER_MIME_TYPES = ["*/*"];

async function buildRosterForm(file, options) {
  const form = await buildFileForm(file);
  form.append("options", JSON.stringify(options));
  return form;
}

/**
 * One import, held in memory only because rows contain residence records. The server keeps nothing between
 * requests, so every preview and the confirmation send the file again.
 */
export function useRosterImport() {
  const [{ file, options, preview, result }, setState] = useState({});
  const [errorMessage, setErrorMessage] = useState(null);
  const [isBusy, setIsBusy] = useState(false);

  async function runStep(loadNextState) {
    setIsBusy(true);
    setErrorMessage(null);
    try {
      setState(await loadNextState());
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    } finally {
      setIsBusy(false);
    }
  }

  const loadPreview = (newFile, newOptions) =>
    runStep(async () => ({
      file: newFile,
      options: newOptions,
      preview: await createRosterPreview(await buildRosterForm(newFile, newOptions)),
    }));

  async function chooseFile() {
    const chosenFile = await pickDocument(ROSTER_MIME_TYPES);
    if (chosenFile) await loadPreview(chosenFile, {});
  }

  const confirmImport = (choices) =>
    runStep(async () => {
      const form = await buildRosterForm(file, { ...options, ...choices });
      return { result: await refetchAfterWrite(createRosterImport(form), "workers") };
    });

  const changeOptions = (changes) => loadPreview(file, { ...options, ...changes });

  return { file, options, preview, result, errorMessage, isBusy, chooseFile, changeOptions, confirmImport };
}
