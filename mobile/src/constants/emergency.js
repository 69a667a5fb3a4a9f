export const EMERGENCY_NUMBERS = [
  { service: "ambulance", phone: "119", icon: "medkit" },
  { service: "police", phone: "110", icon: "shield" },
  { service: "coastGuard", phone: "118", icon: "boat" },
  { service: "disasterMessages", phone: "171", icon: "recording" },
];

export const EMERGENCY_PHRASES = [
  { key: "ambulance", japanese: "救急車をお願いします。", romaji: "Kyūkyūsha o onegai shimasu." },
  { key: "fire", japanese: "火事です。", romaji: "Kaji desu." },
  { key: "accident", japanese: "事故です。", romaji: "Jiko desu." },
  { key: "help", japanese: "助けてください。", romaji: "Tasukete kudasai." },
  { key: "interpreter", japanese: "通訳をお願いします。", romaji: "Tsūyaku o onegai shimasu." },
];
