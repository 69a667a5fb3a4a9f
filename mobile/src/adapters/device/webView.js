import { WebView } from "react-native-webview";

// A URL outside originWhitelist opens in the browser, so all pass it and the load handler rejects them.
const ALL_ORIGINS = ["*"];

const isInitialDocument = ({ url }) => url === "about:blank";

/** Scripts run only if there is an `onMessage`, which gets what they pass to ReactNativeWebView.postMessage. */
export function HtmlFrame({ html, title, onMessage }) {
  return (
    <WebView
      accessibilityLabel={title}
      source={{ html }}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={isInitialDocument}
      setSupportMultipleWindows={false}
      cacheEnabled={false}
      dataDetectorTypes={["none"]}
      javaScriptEnabled={Boolean(onMessage)}
      onMessage={onMessage && ((event) => onMessage(event.nativeEvent.data))}
    />
  );
}
