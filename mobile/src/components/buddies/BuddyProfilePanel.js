import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { endBuddyPair } from "../../hooks/useBuddyPairs";
import { describeSupporter } from "../../utils/buddies";
import MenuButton from "../layout/MenuButton";
import Avatar from "../ui/Avatar";
import Button from "../ui/Button";
import HeroPanel from "../ui/HeroPanel";
import Row from "../ui/Row";
import TitleBlock from "../ui/TitleBlock";

import OpenChatButton from "./OpenChatButton";

/** The worker's view of their buddy. */
export default function BuddyProfilePanel({ pair }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const menuItems = [
    {
      label: t("buddy:reportProblem"),
      icon: "flag",
      onPress: () => navigation.navigate("HelpForm", { topic: "buddy" }),
    },
    {
      label: t("buddy:end.action"),
      icon: "heart-dislike",
      tone: "danger",
      onPress: () => endBuddyPair(pair),
    },
  ];
  return (
    <HeroPanel>
      <Row isSpread>
        <Avatar name={pair.supporterName} userId={pair.supporterId} size={64} isOnPrimary />
        <MenuButton variant="onPrimary" title={pair.supporterName} items={menuItems} />
      </Row>
      <Row>
        <TitleBlock
          isOnPrimary
          titleVariant="pageTitle"
          title={t("common:politeName", { name: pair.supporterName })}
          subtitle={describeSupporter(pair.supporterArea, pair.supporterLanguages)}
        />
      </Row>
      <Button
        variant="success"
        icon="walk"
        label={t("buddy:askAccompaniment")}
        onPress={() => navigation.navigate("AccompanyForm")}
      />
      <OpenChatButton userId={pair.supporterId} variant="onPrimary" />
    </HeroPanel>
  );
}
