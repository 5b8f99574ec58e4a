import { type ReactElement, useLayoutEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';

import { inboxScript } from '../../types/engineMessages';
import type { EnginePage } from './EnginePage';

// The library hands any address outside its list to the system browser, so all are listed and then refused.
const ALL_ORIGINS = ['*'];

/** Runs one engine page in a phone's web view. */
export function PageFrame({ page }: { page: EnginePage }): ReactElement {
  const view = useRef<WebView>(null);

  useLayoutEffect(() => {
    page.connect((json) => view.current?.injectJavaScript(inboxScript(json)));
  }, [page]);

  const onKilled = (): void => page.fail('The system closed the recogniser, probably for lack of memory.');

  return (
    <View style={styles.unseen} aria-hidden>
      <WebView
        ref={view}
        source={{ uri: page.url }}
        originWhitelist={ALL_ORIGINS}
        onShouldStartLoadWithRequest={({ url }) => url.startsWith('file:')}
        allowFileAccess
        allowFileAccessFromFileURLs
        allowingReadAccessToURL={page.url.slice(0, page.url.lastIndexOf('/') + 1)}
        onMessage={({ nativeEvent }) => page.receive(nativeEvent.data)}
        onError={({ nativeEvent }) => page.fail(`The recogniser did not load: ${nativeEvent.description}`)}
        onContentProcessDidTerminate={onKilled}
        onRenderProcessGone={onKilled}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // A web view that has no size, or is hidden outright, may never load.
  unseen: {
    position: 'absolute',
    top: 0,
    left: 0,
    width: 1,
    height: 1,
    opacity: 0.01,
    pointerEvents: 'none',
  },
});
