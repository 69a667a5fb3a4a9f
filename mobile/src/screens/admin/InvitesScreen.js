import { useTranslation } from "react-i18next";

import PendingInviteCard from "../../components/invites/PendingInviteCard";
import ListBody from "../../components/layout/ListBody";
import Screen from "../../components/layout/Screen";
import Button from "../../components/ui/Button";
import StateMessage from "../../components/ui/StateMessage";
import { useInvites } from "../../hooks/useInvites";

export default function InvitesScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useInvites();
  return (
    <Screen title={t("adminOffice:invites.title")} eyebrow={t("adminOffice:console")}>
      <ListBody
        query={query}
        header={
          <Button
            icon="person-add"
            label={t("adminOffice:invites.add")}
            onPress={() => navigation.navigate("InviteForm")}
          />
        }
        empty={<StateMessage icon="mail-open" message={t("adminOffice:invites.empty")} />}
        renderRecord={(invite) => <PendingInviteCard invite={invite} />}
      />
    </Screen>
  );
}
