/** The text of a link, from which a part is parsed once. */
export type PartParams = Readonly<Record<string, string | undefined>>;
