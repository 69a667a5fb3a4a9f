import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import ListRow from "../ui/ListRow";
import RowGroup from "../ui/RowGroup";

export default function ReferenceLetterRow({ jobChange, canEdit }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const params = { caseId: jobChange.id };

  function getStateProps() {
    if (jobChange.referenceLetterHtml) {
      return {
        subtitle: t("jobChange:letter.ready"),
        onPress: () => navigation.navigate("ReferenceLetter", params),
      };
    }
    if (!canEdit) return { subtitle: t("jobChange:letter.notWritten") };
    return {
      subtitle: t("jobChangeOffice:letter.start"),
      onPress: () => navigation.navigate("ReferenceLetterEditor", params),
    };
  }

  return (
    <RowGroup>
      <ListRow icon="ribbon" tone="job_change" title={t("jobChange:letter.title")} {...getStateProps()} />
    </RowGroup>
  );
}
