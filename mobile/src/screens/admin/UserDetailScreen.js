import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import Screen from "../../components/layout/Screen";
import ScrollBody from "../../components/layout/ScrollBody";
import Button from "../../components/ui/Button";
import ListRow from "../../components/ui/ListRow";
import QueryContent from "../../components/ui/QueryContent";
import ContactCard from "../../components/users/ContactCard";
import UserStatusTag from "../../components/users/UserStatusTag";
import { requestConfirmation, showToast } from "../../hooks/useFeedback";
import { deactivateUser, reactivateUser, useUser } from "../../hooks/useUsers";
import { joinDetails } from "../../utils/text";

function UserDetail({ user }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const needsInviteCode = !user.firstSignedInAt || !user.email;

  async function confirmDeactivation() {
    const isConfirmed = await requestConfirmation({
      title: t("adminOffice:users.deactivateTitle", { name: user.displayName }),
      message: t(`adminOffice:users.deactivateMessages.${user.role}`),
      confirmLabel: t("adminOffice:users.deactivate"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deactivateUser(user.id);
    showToast(t("common:saved"));
  }

  async function reactivateAccount() {
    await reactivateUser(user.id);
    showToast(t("common:saved"));
  }

  return (
    <>
      <ContactCard
        person={user}
        subtitle={joinDetails(t(`common:roles.${user.role}`), user.orgName)}
        trailing={<UserStatusTag user={user} />}
      >
        {user.isActive && user.role === "supporter" && (
          <ListRow
            isCompact
            icon="checkmark-done-circle"
            title={t("adminOffice:users.approval")}
            onPress={() => navigation.navigate("SupporterReview", { supporterId: user.id })}
          />
        )}
        {user.isActive && needsInviteCode && (
          <ListRow
            isCompact
            icon="qr-code"
            title={t("workersOffice:invite.create")}
            onPress={() => navigation.navigate("UserInvite", { userId: user.id })}
          />
        )}
      </ContactCard>
      {user.isActive ? (
        <Button
          variant="dangerTonal"
          icon="ban"
          label={t("adminOffice:users.deactivate")}
          onPress={confirmDeactivation}
        />
      ) : (
        <Button icon="refresh" label={t("adminOffice:users.reactivate")} onPress={reactivateAccount} />
      )}
    </>
  );
}

export default function UserDetailScreen({ route }) {
  const { t } = useTranslation();
  return (
    <Screen title={t("adminOffice:users.account")} eyebrow={t("adminOffice:console")}>
      <ScrollBody isRefreshable>
        <QueryContent skeletonShape="detail" query={useUser(route.params.userId)}>
          {(user) => <UserDetail user={user} />}
        </QueryContent>
      </ScrollBody>
    </Screen>
  );
}
