import { useTranslation } from "react-i18next";

import { useOrganisations } from "../../hooks/useOrganisations";
import { useSearch } from "../../hooks/useSearch";
import ListRow from "../ui/ListRow";
import OptionList from "../ui/OptionList";
import SearchInput from "../ui/SearchInput";
import Sheet from "../ui/Sheet";

/** Chooses one organisation. With `hasAllOption`, `onSelect` may receive null. */
export default function OrganisationSheet({ hasAllOption, onSelect, onClose }) {
  const { t } = useTranslation();
  const [search, searchInputProps] = useSearch();
  const query = useOrganisations({ search });

  function renderOption(organisation) {
    const selectOrganisation = () => {
      onSelect(organisation);
      onClose();
    };
    return (
      <ListRow
        isCompact
        icon={organisation ? "business" : "apps"}
        title={organisation?.name ?? t("adminOffice:organisations.all")}
        trailing={null}
        onPress={selectOrganisation}
      />
    );
  }

  const emptyTitle = t(search ? "adminOffice:noResults" : "adminOffice:organisations.emptyMessage");
  return (
    <Sheet isVisible isFullHeight title={t("adminOffice:organisation")} onClose={onClose}>
      <SearchInput label={t("adminOffice:search")} {...searchInputProps} />
      <OptionList
        query={query}
        header={hasAllOption ? renderOption(null) : null}
        emptyTitle={emptyTitle}
        renderOption={renderOption}
      />
    </Sheet>
  );
}
