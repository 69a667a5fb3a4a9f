import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { formatDateTime } from "../../utils/formatDates";
import { joinDetails } from "../../utils/text";
import HeroCallout from "../ui/HeroCallout";
import Icon from "../ui/Icon";
import Touchable from "../ui/Touchable";

export default function NextVisitCallout({ request }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Touchable onPress={() => navigation.navigate("AccompanyRequest", { requestId: request.id })}>
      <HeroCallout
        icon="walk"
        label={t("buddyOffice:home.nextVisit")}
        value={joinDetails(formatDateTime(request.date), request.meetingPoint)}
        action={<Icon name="chevron-forward" color="onPrimary" />}
      />
    </Touchable>
  );
}
