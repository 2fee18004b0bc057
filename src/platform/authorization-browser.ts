export interface AuthorizationBrowserProps {
  /** The sign-in page. It gets no cookies from earlier pages and leaves none. */
  url: string;
  /** A navigation to a URL with this prefix is canceled and reported to `onRedirect`. */
  redirectUrl: string;
  /** May be called more than once for one navigation. */
  onRedirect: (url: string) => void;
  onLoad: () => void;
  onError: () => void;
}
