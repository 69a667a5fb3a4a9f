// One loader per interface language. The "domain" namespace is the text that the server uses too.
export const CATALOG_LOADERS = {
  en: () => ({
    auth: require("./en/auth.json"),
    common: require("./en/common.json"),
    dates: require("./en/dates.json"),
    duties: require("./en/duties.json"),
    home: require("./en/home.json"),
    meetings: require("./en/meetings.json"),
    outbox: require("./en/outbox.json"),
    phrases: require("./en/phrases.json"),
    schedule: require("./en/schedule.json"),
    tasks: require("./en/tasks.json"),
    workers: require("./en/workers.json"),
    domain: {
      ...require("../../../server/otonari/locales/en/domain/consultations.json"),
      ...require("../../../server/otonari/locales/en/domain/rules.json"),
      ...require("../../../server/otonari/locales/en/domain/tasks.json"),
    },
  }),
  ja: () => ({
    auth: require("./ja/auth.json"),
    common: require("./ja/common.json"),
    dates: require("./ja/dates.json"),
    duties: require("./ja/duties.json"),
    home: require("./ja/home.json"),
    meetings: require("./ja/meetings.json"),
    outbox: require("./ja/outbox.json"),
    phrases: require("./ja/phrases.json"),
    schedule: require("./ja/schedule.json"),
    tasks: require("./ja/tasks.json"),
    workers: require("./ja/workers.json"),
    domain: {
      ...require("../../../server/otonari/locales/ja/domain/consultations.json"),
      ...require("../../../server/otonari/locales/ja/domain/rules.json"),
      ...require("../../../server/otonari/locales/ja/domain/tasks.json"),
    },
  }),
};
