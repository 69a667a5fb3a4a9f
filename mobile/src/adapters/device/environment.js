import { modelName } from "expo-device";

import { validateApiUrl } from "../../utils/apiUrl";

export const apiUrl = validateApiUrl(process.env.EXPO_PUBLIC_API_URL, { allowsHttp: __DEV__ });

export const deviceName = modelName ?? "";
