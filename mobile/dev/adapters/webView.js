import { useEffect, useRef } from "react";

// It precedes the document, whose content security policy would otherwise block it.
const BRIDGE_SCRIPT =
  '<!doctype html><script>window.ReactNativeWebView = { postMessage: (data) => parent.postMessage(data, "*") };</script>';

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
      srcDoc={onMessage ? BRIDGE_SCRIPT + html : html}
      style={{ flex: 1, width: "100%", minHeight: 0, border: 0 }}
    />
  );
}
