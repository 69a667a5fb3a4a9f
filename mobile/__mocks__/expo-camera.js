import { View } from "react-native";

export const Camera = { requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })) };

export const CameraView = (props) => <View testID="camera" {...props} />;
