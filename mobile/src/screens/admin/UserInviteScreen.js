import { useTranslation } from "react-i18next";

import InviteIssuer from "../../components/invites/InviteIssuer";
import Screen from "../../components/layout/Screen";
import ScrollBody from "../../components/layout/ScrollBody";
import Notice from "../../components/ui/Notice";
import QueryStatus from "../../components/ui/QueryStatus";
import { resendInvite } from "../../hooks/useInvites";
import { useUser } from "../../hooks/useUsers";

export default function UserInviteScreen({ route }) {
  const { t } = useTranslation();
  const query = useUser(route.params.userId);
  const user = query.data;
  return (
    <Screen title={t("workersOffice:invite.title")} eyebrow={user?.displayName}>
      <ScrollBody>
        <QueryStatus query={query} />
        {user && <InviteIssuer person={user} onIssue={resendInvite} />}
        {user?.email && !user.firstSignedInAt && (
          <Notice icon="mail" message={t("adminOffice:invites.mailedTo", { email: user.email })} />
        )}
      </ScrollBody>
    </Screen>
  );
}
