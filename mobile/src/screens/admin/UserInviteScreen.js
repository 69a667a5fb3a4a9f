import { useTranslation } from "react-i18next";

import InviteIssuer from "../../components/invites/InviteIssuer";
import Screen from "../../components/layout/Screen";
import ScrollBody from "../../components/layout/ScrollBody";
import Notice from "../../components/ui/Notice";
import QueryContent from "../../components/ui/QueryContent";
import { resendInvite } from "../../hooks/useInvites";
import { useUser } from "../../hooks/useUsers";

export default function UserInviteScreen({ route }) {
  const { t } = useTranslation();
  const query = useUser(route.params.userId);

  return (
    <Screen title={t("workersOffice:invite.title")} eyebrow={query.data?.displayName}>
      <ScrollBody>
        <QueryContent query={query}>
          {(user) => (
            <>
              <InviteIssuer person={user} onIssue={resendInvite} />
              {user.email && !user.firstSignedInAt && (
                <Notice icon="mail" message={t("adminOffice:invites.mailedTo", { email: user.email })} />
              )}
            </>
          )}
        </QueryContent>
      </ScrollBody>
    </Screen>
  );
}
