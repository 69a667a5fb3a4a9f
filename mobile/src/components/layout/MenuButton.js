import { useTranslation } from "react-i18next";

import { showMenu } from "../../hooks/useFeedback";
import IconButton from "../ui/IconButton";

/** The "more" button. `title` and `items` are those of showMenu. */
export default function MenuButton({ title, items, label, variant }) {
  const { t } = useTranslation();
  return (
    <IconButton
      icon="ellipsis-horizontal"
      variant={variant}
      label={label ?? t("common:moreActions")}
      onPress={() => showMenu({ title, items })}
    />
  );
}
