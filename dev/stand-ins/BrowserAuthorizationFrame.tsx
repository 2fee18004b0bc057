import { useEffect } from 'react';
import type { AuthorizationBrowserProps } from '../../src/platform/authorization-browser';

/**
 * A page cannot intercept a frame's navigation, so the simulated hub posts its redirect instead.
 * It cannot detect a failed load either. `?failAuthorizationPage` reports each load as failed.
 */
export function BrowserAuthorizationFrame({
  url,
  redirectUrl,
  onRedirect,
  onLoad,
  onError,
}: AuthorizationBrowserProps) {
  useEffect(() => {
    function handleMessage({ data }: MessageEvent<unknown>) {
      if (typeof data === 'string' && data.startsWith(redirectUrl)) onRedirect(data);
    }
    addEventListener('message', handleMessage);
    return () => removeEventListener('message', handleMessage);
  }, [redirectUrl, onRedirect]);

  const shouldFail = new URLSearchParams(location.search).has('failAuthorizationPage');
  return (
    <iframe
      title="Sign-in page"
      src={url}
      onLoad={shouldFail ? onError : onLoad}
      style={{ flex: 1, border: 0 }}
    />
  );
}
