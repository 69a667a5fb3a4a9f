import i18n from "../i18n";

export const getTopicName = (topic) => i18n.t(`domain:consultationTopics.${topic}`);

/** Returns `{statementKey: text}` in the reader's language. */
export const getTopicStatements = (topic) =>
  i18n.t(`domain:consultationStatements.${topic}`, { returnObjects: true });

export const listStatementTexts = (topic, statementKeys) =>
  statementKeys.map((key) => getTopicStatements(topic)[key]);

/** The first chosen statement, or else the topic. */
export const getConsultationTitle = ({ topic, statementKeys }) =>
  listStatementTexts(topic, statementKeys)[0] ?? getTopicName(topic);

/** A pending share clears `soleReaderId` before the server clears the flag. */
export const hasNoReader = ({ soleReaderId, isSoleReaderInactive }) =>
  Boolean(soleReaderId && isSoleReaderInactive);
