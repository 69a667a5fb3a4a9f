import { useEffect, useRef } from "react";

const BRIDGE_SCRIPT =
  '<script>window.ReactNativeWebView = { postMessage: (data) => parent.postMessage(data, "*") };</script>';

export function HtmlFrame({ html, title, onMessage }) {
  const frameRef = useRef(null);

  useEffect(() => {
    function handleMessage(event) {
      if (event.source === frameRef.current?.contentWindow) onMessage?.(event.data);
    }
    window.addEventListener("message", handleMessage);
    return () => window.removeEventListener("message", handleMessage);
  }, [onMessage]);

  return (
    <iframe
      ref={frameRef}
      title={title}
      sandbox={onMessage ? "allow-scripts" : "allow-same-origin"}
      srcDoc={onMessage ? html + BRIDGE_SCRIPT : html}
      style={{ flex: 1, width: "100%", minHeight: 0, border: 0 }}
    />
  );
}
