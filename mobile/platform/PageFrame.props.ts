export interface PageFrameProps {
  title: string;
  html: string;
  /** Called with true once the page has loaded, and with false if it is lost again. */
  onShownChange?: (shown: boolean) => void;
}
