/** The build that a page of the web app belongs to. Anyone else's page, such as a Wi-Fi sign-in, has none. */
export const buildOfPage = (html: string): string | undefined => /<meta name="build" content="(\w+)"/.exec(html)?.[1];
