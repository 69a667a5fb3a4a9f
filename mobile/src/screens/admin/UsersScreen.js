import { useState } from "react";
import { useTranslation } from "react-i18next";

import ListBody from "../../components/layout/ListBody";
import Screen from "../../components/layout/Screen";
import FilterBar from "../../components/ui/FilterBar";
import NoResultsMessage from "../../components/ui/NoResultsMessage";
import SearchInput from "../../components/ui/SearchInput";
import StateMessage from "../../components/ui/StateMessage";
import UserRow from "../../components/users/UserRow";
import { useSearch } from "../../hooks/useSearch";
import { useUsers } from "../../hooks/useUsers";

const ROLES = ["staff", "supporter", "admin"];

export default function UsersScreen({ navigation }) {
  const { t } = useTranslation();
  const [role, setRole] = useState("staff");
  const [search, searchInputProps] = useSearch();
  const query = useUsers({ role, search });

  const header = (
    <>
      <SearchInput label={t("adminOffice:search")} {...searchInputProps} />
      <FilterBar
        options={ROLES.map((value) => ({ value, label: t(`common:roles.${value}`) }))}
        value={role}
        onChange={setRole}
      />
    </>
  );
  const empty = search ? (
    <NoResultsMessage title={t("adminOffice:noResults")} onClear={() => searchInputProps.onChange("")} />
  ) : (
    <StateMessage
      icon="people"
      message={t("adminOffice:users.empty")}
      actionLabel={t("adminOffice:invites.add")}
      onAction={() => navigation.navigate("InviteForm", { role })}
    />
  );

  return (
    <Screen title={t("adminOffice:users.title")} eyebrow={t("adminOffice:console")}>
      <ListBody
        query={query}
        header={header}
        empty={empty}
        renderRecord={(user) => <UserRow user={user} subtitle={user.orgName ?? user.email} />}
      />
    </Screen>
  );
}
