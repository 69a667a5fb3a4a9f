import { useState } from "react";
import { useTranslation } from "react-i18next";

import NoBuddyMessage from "../../components/buddies/NoBuddyMessage";
import ListBody from "../../components/layout/ListBody";
import Screen from "../../components/layout/Screen";
import Avatar from "../../components/ui/Avatar";
import IconTile from "../../components/ui/IconTile";
import ListRow from "../../components/ui/ListRow";
import QueryContent from "../../components/ui/QueryContent";
import RowGroup from "../../components/ui/RowGroup";
import SearchInput from "../../components/ui/SearchInput";
import SegmentedControl from "../../components/ui/SegmentedControl";
import StateMessage from "../../components/ui/StateMessage";
import { useBuddyPairs } from "../../hooks/useBuddyPairs";
import { showMenu } from "../../hooks/useFeedback";
import { useSearch } from "../../hooks/useSearch";
import { useCurrentUser } from "../../hooks/useSession";
import { useContacts } from "../../hooks/useThreads";

const CONTACT_TABS_BY_ROLE = {
  worker: { staff: "common:roles.staff", supporter: "chat:buddy" },
  staff: { worker: "common:roles.worker", supporter: "common:roles.supporter" },
  supporter: { worker: "chat:buddy", staff: "common:roles.staff" },
};

function EmptyBuddyTab({ workerId }) {
  return (
    <QueryContent query={useBuddyPairs(workerId)} skeletonRowCount={1}>
      {(pairs) => <NoBuddyMessage pairs={pairs} />}
    </QueryContent>
  );
}

export default function NewThreadScreen({ navigation }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const tabs = Object.entries(CONTACT_TABS_BY_ROLE[user.role]).map(([value, labelKey]) => ({
    value,
    label: t(labelKey),
  }));
  const [contactRole, setContactRole] = useState(tabs[0].value);
  const [search, searchInputProps] = useSearch();
  const query = useContacts(contactRole, search);

  const showThread = (params) => navigation.replace("Thread", params);

  function chooseContact({ id, role, displayName }) {
    if (user.role !== "staff" || role !== "worker") return showThread({ userId: id });
    const items = [
      {
        label: t("chatOffice:openCaseThread"),
        icon: "people",
        onPress: () => showThread({ caseWorkerId: id }),
      },
      {
        label: t("chatOffice:openDirectThread"),
        icon: "lock-closed",
        onPress: () => showThread({ userId: id }),
      },
    ];
    return showMenu({ title: displayName, items });
  }

  const showsSupportTeam = user.role === "worker" && contactRole === "staff";

  function renderEmpty() {
    if (showsSupportTeam) return null;
    if (user.role === "worker") return <EmptyBuddyTab workerId={user.id} />;
    return (
      <StateMessage
        icon={search ? "search" : "people"}
        tone="neutral"
        title={search ? t("chatOffice:noResults") : t("chat:noContacts")}
      />
    );
  }

  const header = (
    <>
      <SegmentedControl options={tabs} value={contactRole} onChange={setContactRole} />
      {user.role === "staff" && <SearchInput label={t("chatOffice:searchContacts")} {...searchInputProps} />}
      {showsSupportTeam && (
        <RowGroup>
          <ListRow
            leading={<IconTile icon="people" size={46} isRound />}
            title={t("chat:supportTeam")}
            subtitle={t("chat:allStaff")}
            onPress={() => showThread({ caseWorkerId: user.id })}
          />
        </RowGroup>
      )}
    </>
  );

  return (
    <Screen title={t("chat:newThread")}>
      <ListBody
        query={query}
        header={header}
        empty={renderEmpty()}
        renderRecord={(contact) => (
          <RowGroup>
            <ListRow
              leading={<Avatar name={contact.displayName} userId={contact.id} />}
              title={contact.displayName}
              onPress={() => chooseContact(contact)}
            />
          </RowGroup>
        )}
      />
    </Screen>
  );
}
