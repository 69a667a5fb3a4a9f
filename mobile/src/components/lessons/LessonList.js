import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useLessons } from "../../hooks/useLessons";
import ListBody from "../layout/ListBody";
import FilterBar from "../ui/FilterBar";
import StateMessage from "../ui/StateMessage";

import LessonCard from "./LessonCard";

const PERIODS = ["upcoming", "past"];

/** The user's upcoming or past lessons. `upcomingEmpty` is the empty state of the upcoming ones. */
export default function LessonList({ header, upcomingEmpty }) {
  const { t } = useTranslation();
  const [period, setPeriod] = useState("upcoming");
  const options = PERIODS.map((value) => ({ value, label: t(`lessons:periods.${value}`) }));
  const pastEmpty = <StateMessage icon="school" tone="japanese" message={t("lessons:empty.past")} />;
  return (
    <ListBody
      query={useLessons(period)}
      header={
        <>
          {header}
          <FilterBar options={options} value={period} onChange={setPeriod} />
        </>
      }
      empty={period === "upcoming" ? upcomingEmpty : pastEmpty}
      renderRecord={(lesson) => <LessonCard lesson={lesson} />}
    />
  );
}
