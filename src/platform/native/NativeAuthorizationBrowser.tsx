import { WebView } from 'react-native-webview';
import type { AuthorizationBrowserProps } from '../authorization-browser';

export function NativeAuthorizationBrowser({
  url,
  redirectUrl,
  onRedirect,
  onLoad,
  onError,
}: AuthorizationBrowserProps) {
  function reportRedirect(nextUrl: string): boolean {
    const isRedirect = nextUrl.startsWith(redirectUrl);
    if (isRedirect) onRedirect(nextUrl);
    return isRedirect;
  }

  return (
    <WebView
      source={{ uri: url }}
      incognito
      // By default iOS checks each page with a Safe Browsing service.
      fraudulentWebsiteWarningEnabled={false}
      onShouldStartLoadWithRequest={(request) => !reportRedirect(request.url)}
      onLoad={onLoad}
      // Android lets a navigation proceed when JavaScript answers late. The redirect then fails here.
      onError={({ nativeEvent }) => {
        if (!reportRedirect(nativeEvent.url)) onError();
      }}
    />
  );
}
