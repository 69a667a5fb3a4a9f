import { useTranslation } from "react-i18next";

import { showMenu } from "../../hooks/useFeedback";
import { useCurrentUser } from "../../hooks/useSession";
import { useStaffMembers } from "../../hooks/useUsers";
import { useEmployers } from "../../hooks/useWorkers";
import Chip from "../ui/Chip";
import FilterBar from "../ui/FilterBar";

const STATUS_FILTERS = ["all", "overdue", "due_soon", "pre_entry", "to_report", "departed"];

/** `filters` is `{filter, assignedStaffId?, employerName?}`. `onChange` receives the changed entries. */
export default function WorkerFilterBar({ filters, onChange }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const employerNames = useEmployers().data?.employerNames ?? [];
  const hasColleagues = useStaffMembers().data?.length > 1;
  const isOwnOnly = Boolean(filters.assignedStaffId);
  const showsOwnFilter = hasColleagues || isOwnOnly;
  const showsEmployerFilter = employerNames.length > 1 || Boolean(filters.employerName);

  const showEmployerMenu = () =>
    showMenu({
      title: t("workersOffice:fields.employerName"),
      items: [undefined, ...employerNames].map((employerName) => ({
        label: employerName ?? t("lifecycleOffice:allEmployers"),
        isSelected: employerName === filters.employerName,
        onPress: () => onChange({ employerName }),
      })),
    });

  const ownFilterChip = (
    <Chip
      role="checkbox"
      icon={isOwnOnly ? "checkmark" : "person-outline"}
      label={t("lifecycleOffice:myWorkers")}
      isSelected={isOwnOnly}
      onPress={() => onChange({ assignedStaffId: isOwnOnly ? undefined : user.id })}
    />
  );

  return (
    <FilterBar
      leading={showsOwnFilter && ownFilterChip}
      options={STATUS_FILTERS.map((value) => ({ value, label: t(`workersOffice:filters.${value}`) }))}
      value={filters.filter}
      onChange={(filter) => onChange({ filter })}
    >
      {showsEmployerFilter && (
        <Chip
          role="button"
          trailingIcon="chevron-down"
          label={filters.employerName ?? t("workersOffice:fields.employerName")}
          isSelected={Boolean(filters.employerName)}
          onPress={showEmployerMenu}
        />
      )}
    </FilterBar>
  );
}
