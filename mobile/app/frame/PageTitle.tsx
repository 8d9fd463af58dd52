/** Only a browser has a tab to name. */
export function PageTitle(_props: { title: string }): null {
  return null;
}
