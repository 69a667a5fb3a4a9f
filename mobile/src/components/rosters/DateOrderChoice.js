import { useTranslation } from "react-i18next";

import Field from "../form/Field";
import Card from "../ui/Card";
import Chip from "../ui/Chip";
import Row from "../ui/Row";

const DATE_ORDERS = ["dmy", "mdy", "ymd"];

export default function DateOrderChoice({ value, onChange }) {
  const { t } = useTranslation();
  return (
    <Card>
      <Field label={t("rostersOffice:dateOrder")} hint={t("rostersOffice:dateOrderHint")}>
        <Row gap="sm" isWrapping>
          {DATE_ORDERS.map((order) => (
            <Chip
              key={order}
              label={t(`rostersOffice:dateOrders.${order}`)}
              isSelected={order === value}
              onPress={() => onChange(order)}
            />
          ))}
        </Row>
      </Field>
    </Card>
  );
}
