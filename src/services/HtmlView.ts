import type { ComponentType } from 'react';

export interface HtmlViewProps {
  /** Read by screen readers. */
  title: string;
  /** The content of `<body>`. It runs no script and loads nothing from the network. */
  bodyHtml: string;
  /** The id of the element that the page opens at. */
  anchor?: string;
  /** Receives every link that leads out of the page. The view itself never navigates. */
  onLinkPress: (href: string) => void;
}

export type HtmlView = ComponentType<HtmlViewProps>;
