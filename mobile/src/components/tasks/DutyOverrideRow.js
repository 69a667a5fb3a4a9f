import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { DUTY_ICONS } from "../../constants/duties";
import { deleteDutyOverride } from "../../hooks/useDuties";
import { requestConfirmation, showMenu, showSaveToast } from "../../hooks/useFeedback";
import { formatFullDate } from "../../utils/formatDates";
import { joinDetails } from "../../utils/text";
import SyncTag from "../outbox/SyncTag";
import ListRow from "../ui/ListRow";

import DutyStatusTag from "./DutyStatusTag";

export default function DutyOverrideRow({ worker, override }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { category, kind, completedOn, reason } = override;
  const title = t(`duties:staffNames.${category}`);

  const openScans = () =>
    navigation.navigate("DutyScans", { workerId: worker.id, overrideId: override.id, category });

  async function confirmRemoval() {
    const isConfirmed = await requestConfirmation({
      title,
      message: t("duties:override.removeMessage"),
      confirmLabel: t("duties:override.remove"),
      isDestructive: true,
    });
    if (isConfirmed) showSaveToast(await deleteDutyOverride(worker, override));
  }

  return (
    <ListRow
      icon={DUTY_ICONS[category]}
      tone={category}
      title={title}
      subtitle={joinDetails(completedOn && formatFullDate(completedOn), reason)}
      trailing={
        <SyncTag record={override}>
          <DutyStatusTag status={kind === "completed_earlier" ? "done" : kind} />
        </SyncTag>
      }
      onPress={() =>
        showMenu({
          title,
          items: [
            kind === "completed_earlier" && {
              label: t("filesOffice:scans.title"),
              icon: "attach",
              onPress: openScans,
            },
            { label: t("duties:override.remove"), icon: "trash", tone: "danger", onPress: confirmRemoval },
          ],
        })
      }
    />
  );
}
