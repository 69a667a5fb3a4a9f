import { useTranslation } from "react-i18next";

import HotlineCard from "../../components/guide/HotlineCard";
import ListBody from "../../components/layout/ListBody";
import MenuButton from "../../components/layout/MenuButton";
import Screen from "../../components/layout/Screen";
import Button from "../../components/ui/Button";
import StateMessage from "../../components/ui/StateMessage";
import { deleteHotline, useHotlines } from "../../hooks/useHotlines";

export default function HotlinesScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useHotlines();

  function renderHotline(hotline) {
    const items = [
      {
        label: t("common:edit"),
        icon: "create",
        onPress: () => navigation.navigate("HotlineForm", { hotlineId: hotline.id }),
      },
      {
        label: t("hotlinesOffice:delete"),
        icon: "trash",
        tone: "danger",
        onPress: () => deleteHotline(hotline),
      },
    ];
    return <HotlineCard hotline={hotline} menuButton={<MenuButton title={hotline.name} items={items} />} />;
  }

  return (
    <Screen
      title={t("hotlinesOffice:title")}
      footer={
        <Button
          icon="add"
          label={t("hotlinesOffice:add")}
          onPress={() => navigation.navigate("HotlineForm")}
        />
      }
    >
      <ListBody
        query={query}
        empty={<StateMessage icon="call" message={t("hotlinesOffice:empty")} />}
        renderRecord={renderHotline}
      />
    </Screen>
  );
}
