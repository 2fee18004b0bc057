import { useEffect } from 'react';
import type { AuthorizationBrowserProps } from '../../src/platform/authorization-browser';

/** A page cannot intercept a frame's navigation, so the simulated hub posts its redirect instead. */
export function BrowserAuthorizationFrame({
  url,
  redirectUrl,
  onRedirect,
  onLoad,
}: AuthorizationBrowserProps) {
  useEffect(() => {
    function handleMessage({ data }: MessageEvent<unknown>) {
      if (typeof data === 'string' && data.startsWith(redirectUrl)) onRedirect(data);
    }
    addEventListener('message', handleMessage);
    return () => removeEventListener('message', handleMessage);
  }, [redirectUrl, onRedirect]);

  return <iframe title="Sign-in page" src={url} onLoad={onLoad} style={{ flex: 1, border: 0 }} />;
}
