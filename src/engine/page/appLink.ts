import { type EngineRequest, PAGE_INBOX, type PageMessage } from '../../types/engineMessages';

declare global {
  interface Window {
    /** Present in a phone's web view. */
    ReactNativeWebView?: { postMessage(json: string): void };
    [PAGE_INBOX]?: (json: string) => void;
  }
}

/** Sends a message to the app, which is either around this web view or in the parent frame. */
export function tellApp(message: PageMessage): void {
  const json = JSON.stringify(message);
  if (window.ReactNativeWebView) window.ReactNativeWebView.postMessage(json);
  else window.parent.postMessage(json, location.origin);
}

/** Listens for requests from the app, and from nobody else. */
export function listenToApp(onRequest: (request: EngineRequest) => void): void {
  const receive = (json: string): void => onRequest(JSON.parse(json));
  window[PAGE_INBOX] = receive;
  window.addEventListener('message', ({ source, origin, data }: MessageEvent<string>) => {
    if (source === window.parent && source !== window && origin === location.origin) receive(data);
  });
}
