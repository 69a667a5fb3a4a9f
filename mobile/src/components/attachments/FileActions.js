import { useTranslation } from "react-i18next";

import { saveFile, shareFile } from "../../hooks/useFiles";
import Button from "../ui/Button";
import ButtonRow from "../ui/ButtonRow";

/** Saves or shares the local file that `loadFile` resolves to. */
export default function FileActions({ saveLabel, loadFile }) {
  const { t } = useTranslation();
  return (
    <ButtonRow>
      <Button
        variant="outline"
        icon="share-outline"
        label={t("files:share")}
        onPress={() => loadFile().then(shareFile)}
      />
      <Button
        icon="download-outline"
        label={saveLabel ?? t("common:save")}
        onPress={() => loadFile().then(saveFile)}
      />
    </ButtonRow>
  );
}
