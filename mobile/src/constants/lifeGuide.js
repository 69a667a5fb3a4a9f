/**
 * The life guide's articles, whose text is in the "guide" namespace.
 * `steps` maps each step's key to its illustration. `items` are what to bring.
 */
export const GUIDE_ARTICLES = {
  earthquake: {
    icon: "pulse",
    tone: "danger",
    steps: {
      cover: "shield",
      exit: "exit",
      tsunami: "trending-up",
      shelter: "school",
      prepare: "bag-handle",
    },
    items: ["residenceCard", "supplies", "medicine"],
  },
  storm: {
    icon: "thunderstorm",
    tone: "transport",
    steps: { map: "map", prepare: "battery-charging", leave: "walk", water: "water" },
    items: ["residenceCard", "supplies", "medicine"],
  },
  doctor: {
    icon: "medkit",
    tone: "job_change",
    steps: { clinic: "medical", language: "language", cost: "cash", ambulance: "call" },
    items: ["insuranceCard", "residenceCard", "medicine", "cash"],
  },
  rights: {
    icon: "shield-checkmark",
    tone: "meeting",
    steps: {
      pay: "cash",
      hours: "time",
      leave: "sunny",
      documents: "id-card",
      harm: "hand-left",
      change: "briefcase",
    },
    items: ["contract", "payslip"],
  },
  arrival: {
    icon: "airplane",
    tone: "guidance",
    steps: { contract: "document-text", deposit: "ban", airport: "id-card", leaving: "airplane" },
    items: ["passport", "contract"],
  },
  address: {
    icon: "business",
    tone: "procedures",
    steps: { register: "business", move: "cube", card: "id-card", employer: "swap-horizontal" },
    items: ["residenceCard", "passport"],
  },
  insurance: {
    icon: "receipt",
    tone: "orientation",
    steps: { health: "heart", pension: "wallet", incomeTax: "receipt", residentTax: "mail" },
    items: ["residenceCard", "payslip"],
  },
  contracts: {
    icon: "card",
    tone: "housing",
    steps: { bank: "card", phone: "phone-portrait", utilities: "flash", shopping: "cart" },
    items: ["residenceCard", "passport", "contract"],
  },
  manners: {
    icon: "trash",
    tone: "exchange",
    steps: { rubbish: "trash", noise: "volume-mute", home: "home", smoking: "logo-no-smoking" },
    items: [],
  },
  transport: {
    icon: "bicycle",
    tone: "transport",
    steps: { trains: "train", bicycle: "bicycle", forbidden: "ban", driving: "car" },
    items: [],
  },
  community: {
    icon: "people",
    tone: "japanese",
    steps: { greet: "happy", association: "people", classes: "language" },
    items: [],
  },
  contacts: {
    icon: "call",
    tone: "info",
    steps: {
      staff: "chatbubbles",
      labour: "briefcase",
      immigration: "id-card",
      police: "shield",
      scams: "warning",
    },
    items: [],
  },
};

const ARTICLE_BY_CATEGORY = {
  guidance: "arrival",
  transport: "arrival",
  housing: "contracts",
  orientation: "manners",
  procedures: "address",
  japanese: "community",
  exchange: "community",
  job_change: "rights",
  meeting: "rights",
};
const ARTICLE_BY_TEMPLATE = { insurance: "insurance", tax: "insurance" };

export const getTaskArticleKey = (task) =>
  ARTICLE_BY_TEMPLATE[task.templateKey] ?? ARTICLE_BY_CATEGORY[task.category];
