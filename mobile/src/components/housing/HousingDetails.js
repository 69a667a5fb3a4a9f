import { useTranslation } from "react-i18next";

import { formatFullDate } from "../../utils/formatDates";
import DetailRow from "../ui/DetailRow";
import ListRow from "../ui/ListRow";
import Notice from "../ui/Notice";
import RowGroup from "../ui/RowGroup";

/** The recorded home, with a warning for each housing standard that it misses. */
export default function HousingDetails({ housing }) {
  const { t, i18n } = useTranslation();
  const formatNumber = (value) => value.toLocaleString(i18n.language, { numberingSystem: "latn" });
  const formatArea = (value) => `${formatNumber(value)} m²`;
  const formatYen = (value) => t("housing:yen", { amount: formatNumber(value) });
  const optionalRows = [
    { name: "movedInOn", icon: "calendar-outline", formatValue: formatFullDate },
    { name: "occupantCount", icon: "people-outline", formatValue: formatNumber },
    { name: "livingAreaM2", icon: "resize-outline", formatValue: formatArea },
    { name: "bedroomAreaM2", icon: "bed-outline", formatValue: formatArea },
    { name: "monthlyRentYen", icon: "receipt-outline", formatValue: formatYen },
    { name: "monthlyChargeYen", icon: "wallet-outline", formatValue: formatYen },
  ].filter(({ name }) => housing[name] !== null);
  // The server derives the warnings, so they may not match an unsent edit.
  const warnings = housing.syncStatus === "pending" ? [] : housing.warnings;

  return (
    <>
      {warnings.map(({ code, value, limit }) => (
        <Notice
          key={code}
          tone="warning"
          message={t(`housing:warnings.${code}`, { value: formatNumber(value), limit: formatNumber(limit) })}
        />
      ))}
      <RowGroup>
        <ListRow icon="home" tone="housing" title={t(`housing:types.${housing.type}`)} />
        <DetailRow icon="location-outline" label={t("housing:fields.address")} value={housing.address} />
        {optionalRows.map(({ name, icon, formatValue }) => (
          <DetailRow
            key={name}
            icon={icon}
            label={t(`housing:fields.${name}`)}
            value={formatValue(housing[name])}
          />
        ))}
      </RowGroup>
    </>
  );
}
