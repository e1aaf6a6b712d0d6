/**
 * Turns a link under the app's scheme into a plain path. The router decodes such a link's query without
 * encoding it again, which loses everything after a # or an &; a plain path it leaves alone.
 */
export const redirectSystemPath = ({ path }: { path: string }) => path.replace(/^pipefitref:\/*/i, '/');
