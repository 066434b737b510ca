/** The view fills its parent and runs no script. */
export interface HtmlViewProps {
  html: string;
  label: string;
}
